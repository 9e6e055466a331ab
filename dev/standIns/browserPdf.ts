import type { Pdf, PdfSource } from '@/adapters/pdf';
import { addPageRule, getPrintableSize } from '@/domain/paper';

/** Flows the document into columns of one page's size, which break as pages do, and counts them. */
async function countPages({ html, paper }: PdfSource): Promise<number> {
  const { width, height } = getPrintableSize(paper);
  const style = `<style>
    body { height: ${height}px; column-width: ${width}px; column-gap: 0; column-fill: auto; }
    .new-page { break-before: column; }</style>`;
  const frame = document.createElement('iframe');
  frame.srcdoc = html.replace('</head>', `${style}</head>`);
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${width}px`;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  const scrollWidth = frame.contentDocument?.body.scrollWidth ?? width;
  frame.remove();
  return Math.round(scrollWidth / width);
}

/** A page cannot write a PDF, so the document opens in a new tab, ready to print. */
export const browserPdf: Pdf = {
  countPages,
  async sharePdf({ html, paper }) {
    window.open(URL.createObjectURL(new Blob([addPageRule(html, paper)], { type: 'text/html' })));
  },
};
