import { common, commonErrors } from './common';
import { onboarding } from './onboarding';
import { profiles } from './profiles';
import { settings } from './settings';
import { trackers } from './trackers';

export const english = {
  ...common,
  ...onboarding,
  ...profiles,
  ...settings,
  ...trackers,
  errors: { ...commonErrors },
};
