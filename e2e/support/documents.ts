import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import type { Pdf, PdfSource } from '@/adapters/pdf';
import { addPageRule, type Paper } from '@/domain/paper';
import { shareDocument, type PdfDocument } from '@/services/documents/pdfDocument';
import { countPdfPages } from '@/utils/pdfPages';

import { pressButton } from './actions';

/** Returns each page's text with its whitespace collapsed. */
export function readPdfPages(pdf: Buffer): string[] {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

export function readPaperName(pdf: Buffer): string | undefined {
  const details = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });
  return /Page size:.*\((\w+)\)/.exec(details)?.[1];
}

/** Presses a share button and prints the document that the browser stand-in opens. */
export async function sharePdf(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [tab] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  await tab.waitForLoadState();
  const pdf = await tab.pdf({ preferCSSPageSize: true });
  await tab.close();
  return pdf;
}

/** Fits and prints `source` as Android does: with Chromium, counting the pages of each PDF. */
export async function printDocument(
  page: Page,
  source: PdfDocument,
  paper: Paper,
): Promise<Buffer> {
  async function printHtml({ html }: PdfSource): Promise<Buffer> {
    await page.setContent(addPageRule(html, paper));
    return page.pdf({ preferCSSPageSize: true });
  }
  let shared: Buffer = Buffer.alloc(0);
  const pdf: Pdf = {
    countPages: async (printed) => countPdfPages(await printHtml(printed)),
    sharePdf: async (printed) => void (shared = await printHtml(printed)),
  };
  await shareDocument(pdf, source, paper);
  return shared;
}
