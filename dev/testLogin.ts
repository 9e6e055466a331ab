import type { SessionService } from '@/services/session/sessionService';

/** Signs in with a code from the development server's test route, which sends no mail. */
export async function signInWithTestCode(
  session: SessionService,
  apiUrl: string,
  email: string,
): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/sign-in-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  if (!response.ok) throw new Error(`POST /dev/sign-in-code returned ${response.status}`);
  await session.signIn(email, await response.json());
}
