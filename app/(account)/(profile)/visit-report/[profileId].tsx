import type { ReactNode } from 'react';

import { VisitReportScreen } from '@/components/visitReport/VisitReportScreen';
import { ProfileRoute } from '@/components/profiles/ProfileRoute';

export default function VisitReportRoute(): ReactNode {
  return <ProfileRoute Screen={VisitReportScreen} />;
}
