import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useReminderResponses } from '@/hooks/useReminderResponses';

import { getDoseTimeHref } from '../medications/medicationRoutes';
import { getCheckInHref } from '../trackers/trackerRoutes';

/** Opens the screen that a tapped notification is about. Render it after the navigator. */
export function ReminderNavigation(): ReactNode {
  useReminderResponses((target) => {
    if (target.type === 'doses') router.push(getDoseTimeHref(target.dueAt));
    if (target.type === 'checkIn') router.push(getCheckInHref(target.profileId));
  });
  return null;
}
