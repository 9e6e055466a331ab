import { parseApiUrl } from '@/utils/apiUrl';

test.each([undefined, '', 'http://api.example.org', 'api.example.org', 'https://'])(
  'a production app refuses the API address %j',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);

test('a trailing slash is removed from the API address', () => {
  expect(parseApiUrl('https://api.example.org/')).toBe('https://api.example.org');
});
