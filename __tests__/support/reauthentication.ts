import type { HeadlessPhone } from '@/dev/headlessPhone';

/** Redeems a code from the development server's test route. */
export async function redeemFreshCode(phone: HeadlessPhone, email: string) {
  const response = await fetch(`${phone.apiUrl}/dev/sign-in-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  await phone.session.reauthenticate(await response.json());
}
