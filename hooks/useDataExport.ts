import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { useAccount } from '@/context/SessionContext';
import { toLocalDateTime } from '@/domain/time';
import { buildDosesCsv, buildEntriesCsv } from '@/services/exports/csvExport';
import { buildJsonExport } from '@/services/exports/jsonExport';

import { useAction, type Action } from './useAction';

export const EXPORT_TYPES = ['everything', 'entries', 'doses'] as const;
export type ExportType = (typeof EXPORT_TYPES)[number];

interface DataExport extends Action<[ExportType]> {
  /** From 0 to 1. */
  progress: number;
  /** What the last export held, once its share sheet has closed. */
  outcome: 'complete' | 'withoutServerContent' | null;
}

/** Builds an export on this phone, and opens the share sheet for it. */
export function useDataExport(): DataExport {
  const { t } = useTranslation();
  const account = useAccount();
  const formatter = useFormatter();
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<DataExport['outcome']>(null);

  const action = useAction(async (type: ExportType) => {
    const { clock, files } = account.adapters;
    const { date } = toLocalDateTime(clock.getNow(), clock.getTimeZone());
    const baseName = t(`dataExport.types.${type}.fileName`, { date });
    setProgress(0);
    setOutcome(null);
    if (type === 'everything') {
      const { text, hasServerContent } = await buildJsonExport(account, setProgress);
      await files.shareText({ fileName: `${baseName}.json`, mimeType: 'application/json', text });
      setOutcome(hasServerContent ? 'complete' : 'withoutServerContent');
    } else {
      const buildCsv = type === 'entries' ? buildEntriesCsv : buildDosesCsv;
      const text = await buildCsv(account, { t, formatter, onProgress: setProgress });
      await files.shareText({ fileName: `${baseName}.csv`, mimeType: 'text/csv', text });
      setOutcome('complete');
    }
  });

  return { ...action, progress, outcome };
}
