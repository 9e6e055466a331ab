import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientChoice } from '@/components/profiles/PatientChoice';
import { VisitReportScreen } from '@/components/visitReport/VisitReportScreen';

export default function VisitReportsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <PatientChoice
      title={t('visitReport.title')}
      PatientScreen={VisitReportScreen}
      getHref={(profileId) => `/visit-report/${profileId}`}
    />
  );
}
