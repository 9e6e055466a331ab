import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { useAction } from '@/hooks/useAction';
import { useDocumentLabels, useShareDocument } from '@/hooks/useDocuments';
import { useLocalNow } from '@/hooks/useNow';
import { useTrackerSelection } from '@/hooks/useVisitReport';
import { loadMedicinesPage, loadVisitReport } from '@/services/visitReport/loadReport';
import { buildMedicinesDocument, buildReportDocument } from '@/services/visitReport/reportDocument';

import { SubScreen } from '../navigation/SubScreen';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { Icon, IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QueryView } from '../ui/States';
import { Text } from '../ui/Text';
import { QuestionList } from './QuestionList';
import { getPeriodRange, PeriodPicker, TrackerPicker, type Period } from './ReportOptions';

/** Most families see their clinic twice a year. */
const DEFAULT_PERIOD: Period = 183;

export function VisitReportScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { records, adapters } = useAccount();
  const labels = useDocumentLabels();
  const shareDocument = useShareDocument();
  const today = useLocalNow(profile.timeZone).date;
  const [period, setPeriod] = useState<Period>(DEFAULT_PERIOD);
  const range = getPeriodRange(period, today);
  const selection = useTrackerSelection(profile.id, range);

  const reportSharing = useAction(async () => {
    const report = await loadVisitReport(records, profile, range, selection.selected);
    await shareDocument(buildReportDocument(report, adapters.clock.getNow(), labels));
  });
  const medicinesSharing = useAction(
    async () => {
      const page = await loadMedicinesPage(records, profile);
      await shareDocument(buildMedicinesDocument(page, adapters.clock.getNow(), labels));
    },
    { showsErrorToast: true },
  );

  const footer = (
    <>
      <ErrorText message={reportSharing.errorMessage} />
      <Button
        icon="share-outline"
        label={t('visitReport.share')}
        disabled={selection.query.status !== 'ready' || medicinesSharing.isRunning}
        isLoading={reportSharing.isRunning}
        onPress={reportSharing.run}
      />
    </>
  );
  const options = (
    <>
      <QuestionList profile={profile} />
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      <TrackerPicker {...selection} />
      <ListCard>
        <ListRow
          title={t('visitReport.medicinesOnly')}
          subtitle={t('visitReport.medicinesOnlyHint')}
          leading={<IconBadge icon="school" color="blue" />}
          trailing={
            medicinesSharing.isRunning ? (
              <ActivityIndicator aria-hidden />
            ) : (
              <Icon name="share-outline" />
            )
          }
          disabled={reportSharing.isRunning}
          onPress={medicinesSharing.run}
        />
      </ListCard>
    </>
  );
  return (
    <SubScreen
      title={t('visitReport.title')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      footer={footer}
    >
      <Text color="secondaryText">{t('visitReport.intro')}</Text>
      <QueryView query={selection.query}>{() => options}</QueryView>
    </SubScreen>
  );
}
