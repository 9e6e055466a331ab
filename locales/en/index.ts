import { common, commonErrors } from './common';
import { medications } from './medications';
import { onboarding } from './onboarding';
import { profiles } from './profiles';
import { settings } from './settings';
import { trackers } from './trackers';

export const english = {
  ...common,
  ...medications,
  ...onboarding,
  ...profiles,
  ...settings,
  ...trackers,
  errors: { ...commonErrors },
};
