export type Paper = 'a4' | 'letter';

export interface Size {
  width: number;
  height: number;
}

/** In points, 72 to the inch. */
export const PAPER_SIZES: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const PAGE_MARGIN_POINTS = 34;

const PIXELS_PER_POINT = 96 / 72;
/** The regions that Unicode's CLDR lists for US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperForRegion(regionCode: string | null): Paper {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

/** Returns the area inside the margins, in CSS pixels. */
export function getPrintableSize(paper: Paper): Size {
  const toPixels = (points: number): number =>
    Math.floor((points - 2 * PAGE_MARGIN_POINTS) * PIXELS_PER_POINT);
  return { width: toPixels(PAPER_SIZES[paper].width), height: toPixels(PAPER_SIZES[paper].height) };
}

/** Adds the page size and margins for Chromium. WKWebView takes them as print options. */
export function addPageRule(html: string, paper: Paper): string {
  const { width, height } = PAPER_SIZES[paper];
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
