import { escape as escapeHtml } from 'html-escaper';
import type { TFunction } from 'i18next';

const STYLE = `
  body { font: 15px/1.5 -apple-system, Roboto, sans-serif; color: #1A1A2E; margin: 48px; }
  h1 { font-size: 26px; margin: 0 0 4px; color: #27742C; }
  ol { display: grid; grid-template-columns: repeat(3, 1fr); gap: 10px; padding: 0; margin: 28px 0; }
  li { list-style-position: inside; padding: 10px 14px; border: 1px solid #CDD1D8;
       border-radius: 8px; font-size: 19px; font-weight: 600; }
  li::marker { font-size: 14px; font-weight: 400; }`;

export function buildRecoverySheetHtml(t: TFunction, email: string, words: string[]): string {
  const paragraphs = [t('recoverySheet.usage'), t('recoverySheet.warning')];
  return `<!doctype html><html><head><meta charset="utf-8"><style>${STYLE}</style></head><body>
    <h1>${escapeHtml(t('recoverySheet.title'))}</h1>
    <p>${escapeHtml(t('recoverySheet.account', { email }))}</p>
    <ol>${words.map((word) => `<li>${word}</li>`).join('')}</ol>
    ${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}
  </body></html>`;
}
