import type { ReactNode } from 'react';

import { CardEditor } from '@/components/emergency/CardEditor';
import { ProfileRoute } from '@/components/profiles/ProfileRoute';

export default function CardEditorRoute(): ReactNode {
  return <ProfileRoute Screen={CardEditor} />;
}
