import { buildProfileFormSchema, isSameName } from '@/domain/profiles';
import { codeFormSchema, emailFormSchema } from '@/domain/signIn';

const PROFILE_INPUT = { displayName: 'Noah', role: 'patient', birthYear: '', avatarColor: 'blue' };
const parseProfile = (input: object) =>
  buildProfileFormSchema(2027).safeParse({ ...PROFILE_INPUT, ...input });

test('an email address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Name@Example.org ' })).toEqual({
    email: 'name@example.org',
  });
});

test('a code with a space is the same code', () => {
  expect(codeFormSchema.parse({ code: '123 456' })).toEqual({ code: '123456' });
});

test.each(['12345', '1234567', '12345a'])('the code %j is refused', (code) => {
  expect(codeFormSchema.safeParse({ code }).success).toBe(false);
});

test.each([
  [' N ', false],
  ['No', true],
  ['😀'.repeat(30), true],
  ['N'.repeat(31), false],
])('the display name %j has validity %s', (displayName, expected) => {
  expect(parseProfile({ displayName }).success).toBe(expected);
});

test.each(['1919', '2028', 'last year'])('the birth year %j is refused', (birthYear) => {
  expect(parseProfile({ birthYear }).success).toBe(false);
});

test('a birth year is dropped for a role other than patient', () => {
  expect(parseProfile({ role: 'parent', birthYear: 'x' }).data?.birthYear).toBeNull();
});

test("a name typed with a keyboard's curly apostrophe confirms a deletion", () => {
  expect(isSameName(' d’arcy ', "D'Arcy")).toBe(true);
});
