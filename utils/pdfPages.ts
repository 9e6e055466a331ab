const PAGE_OBJECT = /\/Type\s*\/Page\b/g;

/** Counts the page objects of a PDF. Returns 0 if they are inside compressed object streams. */
export function countPdfPages(bytes: Uint8Array): number {
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return text.match(PAGE_OBJECT)?.length ?? 0;
}
