import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { getPaperForRegion } from '@/domain/paper';
import { createDocumentLabels, type DocumentLabels } from '@/services/documents/documentLabels';
import { shareDocument, type PdfDocument } from '@/services/documents/pdfDocument';

export function useDocumentLabels(): DocumentLabels {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createDocumentLabels(t, formatter), [t, formatter]);
}

/** Returns a function that shares a document as a PDF, on the paper of the phone's region. */
export function useShareDocument(): (source: PdfDocument) => Promise<void> {
  const { pdf } = useAdapters();
  const [{ regionCode }] = useLocales();
  return (source) => shareDocument(pdf, source, getPaperForRegion(regionCode));
}
