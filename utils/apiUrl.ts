/** Returns the production API's address without a trailing slash. Throws unless it is HTTPS. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https:\/\/[^\s/]+/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received "${value ?? ''}"`);
  }
  return value.trim().replace(/\/+$/, '');
}
