import type { ReactNode } from 'react';

import { SickDayPlanScreen } from '@/components/emergency/SickDayPlanScreen';
import { ProfileRoute } from '@/components/profiles/ProfileRoute';

export default function SickDayPlanRoute(): ReactNode {
  return <ProfileRoute Screen={SickDayPlanScreen} />;
}
