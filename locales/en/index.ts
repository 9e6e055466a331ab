import { chat, chatErrors } from './chat';
import { common, commonErrors } from './common';
import { community, communityErrors } from './community';
import { doses } from './doses';
import { emergency, emergencyErrors } from './emergency';
import { medicationErrors, medications } from './medications';
import { news } from './news';
import { onboarding } from './onboarding';
import { profiles } from './profiles';
import { reminders } from './reminders';
import { settings, settingsErrors } from './settings';
import { trackers } from './trackers';
import { visitReport, visitReportErrors } from './visitReport';

export const english = {
  ...common,
  ...community,
  ...chat,
  ...doses,
  ...emergency,
  ...medications,
  ...news,
  ...onboarding,
  ...profiles,
  ...reminders,
  ...settings,
  ...trackers,
  ...visitReport,
  errors: {
    ...commonErrors,
    ...communityErrors,
    ...medicationErrors,
    ...emergencyErrors,
    ...visitReportErrors,
    ...chatErrors,
    ...settingsErrors,
  },
};
