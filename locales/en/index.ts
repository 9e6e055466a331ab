import { common, commonErrors } from './common';
import { emergency, emergencyErrors } from './emergency';
import { medications } from './medications';
import { onboarding } from './onboarding';
import { profiles } from './profiles';
import { settings } from './settings';
import { trackers } from './trackers';

export const english = {
  ...common,
  ...emergency,
  ...medications,
  ...onboarding,
  ...profiles,
  ...settings,
  ...trackers,
  errors: { ...commonErrors, ...emergencyErrors },
};
