import type { Pdf } from '@/adapters/pdf';
import { buildTheme } from '@/constants/theme';
import { getPrintableSize, type Paper } from '@/domain/paper';
import { buildMarkup, Markup } from '@/utils/markup';

export const PRINT_THEME = buildTheme('light', 'green');

export interface Layout {
  /** In CSS pixels. Every other size is relative to it. */
  fontSize: number;
  maxPageCount: number;
  /** Whether an element of the class `new-page` starts a page. */
  hasPageBreaks?: boolean;
}

export interface PdfDocument {
  title: string;
  style: string;
  body: Markup;
  /** The roomiest first. */
  layouts: readonly [Layout, ...Layout[]];
}

const { colors } = PRINT_THEME;

// Only tables and blocks span pages, since those are what WebKit breaks most reliably.
// No text depends on a background, which a printer may leave out.
const BASE_STYLE = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0 auto; color: ${colors.text}; line-height: 1.3; overflow-wrap: break-word;
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, h3 { break-after: avoid; page-break-after: avoid; }
  a { color: inherit; white-space: nowrap; }
  .item { margin-bottom: 0.35em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit; }
  th, td { text-align: left; vertical-align: top; }
  tr, li, .unbroken { break-inside: avoid; page-break-inside: avoid; }
  .typed { white-space: pre-line; }
  .muted { color: ${colors.secondaryText}; }
  .small { font-size: 0.85em; }`;

function buildHtml(source: PdfDocument, paper: Paper, layout: Layout): string {
  // WebKit prints more points to a pixel than Chromium, but shrinks a wider body to fit. So a
  // fixed width gives both the same lines.
  const layoutStyle = `body { width: ${getPrintableSize(paper).width}px; font-size: ${layout.fontSize}px; }`;
  const breakStyle = layout.hasPageBreaks ? '.new-page { page-break-before: always; }' : '';
  const style = new Markup([BASE_STYLE, layoutStyle, breakStyle, source.style].join('\n'));
  return buildMarkup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="format-detection" content="telephone=no, date=no">
    <title>${source.title}</title><style>${style}</style></head><body>${source.body}</body></html>`
    .html;
}

/** Returns `title` without what file systems refuse, within their limit of 255 bytes. */
export function buildFileName(title: string): string {
  const words = title.replace(/[\u0000-\u001f/\\:*?"<>|#%]/g, ' ').replace(/\s+/g, ' ');
  return `${Array.from(words).slice(0, 60).join('').trim()}.pdf`;
}

/** Returns the HTML of the first layout that fits. If none does, the last one runs over. */
async function fitHtml(pdf: Pdf, source: PdfDocument, paper: Paper): Promise<string> {
  let html = '';
  for (const layout of source.layouts) {
    html = buildHtml(source, paper, layout);
    if ((await pdf.countPages({ html, paper })) <= layout.maxPageCount) break;
  }
  return html;
}

export async function shareDocument(pdf: Pdf, source: PdfDocument, paper: Paper): Promise<void> {
  const html = await fitHtml(pdf, source, paper);
  await pdf.sharePdf({ html, paper }, buildFileName(source.title));
}
