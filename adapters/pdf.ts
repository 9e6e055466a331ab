import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintResult } from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule, PAGE_MARGIN_POINTS, PAPER_SIZES, type Paper } from '@/domain/paper';
import { countPdfPages } from '@/utils/pdfPages';

import { expoFiles } from './files';

export interface PdfSource {
  html: string;
  paper: Paper;
}

/** Neither method leaves a file behind. */
export interface Pdf {
  countPages(source: PdfSource): Promise<number>;
  /** Resolves when the share sheet closes. */
  sharePdf(source: PdfSource, fileName: string): Promise<void>;
}

function printToFile({ html, paper }: PdfSource): Promise<FilePrintResult> {
  const margin = PAGE_MARGIN_POINTS;
  // Android takes margins only from CSS, and would otherwise apply the phone's text size.
  const options =
    Platform.OS === 'android'
      ? { html: addPageRule(html, paper), textZoom: 100 }
      : { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  return printToFileAsync({ ...PAPER_SIZES[paper], ...options });
}

async function withPdfFile<Result>(
  source: PdfSource,
  readFile: (printed: FilePrintResult) => Promise<Result>,
): Promise<Result> {
  const printed = await printToFile(source);
  try {
    return await readFile(printed);
  } finally {
    const file = new File(printed.uri);
    if (file.exists) file.delete();
  }
}

export const expoPdf: Pdf = {
  countPages: (source) =>
    withPdfFile(source, async ({ uri, numberOfPages }) => {
      if (Platform.OS !== 'android') return numberOfPages;
      // Android's numberOfPages is estimated from the height on screen.
      return countPdfPages(await new File(uri).bytes()) || numberOfPages;
    }),
  sharePdf: (source, fileName) =>
    withPdfFile(source, ({ uri }) =>
      expoFiles.shareFile({ uri, fileName, mimeType: 'application/pdf' }),
    ),
};
