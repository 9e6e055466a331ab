import type { ReactNode } from 'react';

import { EmergencyCardScreen } from '@/components/emergency/EmergencyCardScreen';
import { ProfileRoute } from '@/components/profiles/ProfileRoute';

export default function EmergencyCardRoute(): ReactNode {
  return <ProfileRoute Screen={EmergencyCardScreen} />;
}
