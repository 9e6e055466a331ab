import { generateLogin, HeadlessPhone, type Login } from '@/dev/headlessPhone';
import { signInWithTestCode } from '@/dev/testLogin';

/** Resets the key from Key Restore on a phone of its own, and leaves the account without one. */
export async function resetKey(apiUrl: string, { email }: Login): Promise<Login> {
  const phone = new HeadlessPhone(apiUrl);
  await signInWithTestCode(phone.session, apiUrl, email);
  await phone.session.resetKey();
  await phone.dispose();
  return { email, phrase: generateLogin().phrase };
}
