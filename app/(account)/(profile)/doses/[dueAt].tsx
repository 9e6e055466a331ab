import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseTimeScreen } from '@/components/doses/DoseTimeScreen';
import { MissingScreen } from '@/components/navigation/SubScreen';

const EPOCH_MILLISECONDS = /^\d{13}$/;

export default function DoseTimeRoute(): ReactNode {
  const { dueAt } = useLocalSearchParams<{ dueAt: string }>();
  if (!EPOCH_MILLISECONDS.test(dueAt)) return <MissingScreen />;
  return <DoseTimeScreen key={dueAt} dueAt={Number(dueAt)} />;
}
