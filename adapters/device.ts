import Constants from 'expo-constants';
import { modelName } from 'expo-device';

export interface Device {
  /** Such as "Pixel 9". The name that the owner gave the phone is personal, so it is not used. */
  modelName: string | null;
  appVersion: string;
}

export const expoDevice: Device = { modelName, appVersion: Constants.expoConfig?.version ?? '' };
