import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { createTrackerLabels, type TrackerLabels } from '@/domain/trackers/labels';

export function useTrackerLabels(): TrackerLabels {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createTrackerLabels(t, formatter), [t, formatter]);
}
