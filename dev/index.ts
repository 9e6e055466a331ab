import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createExpoAdapters } from '@/adapters';

import { createDevelopmentRoot } from './DevelopmentRoot';
import { createBrowserAdapters } from './standIns/browserAdapters';

const isBrowser = Platform.OS === 'web';
const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${bundlerHost}`);

registerRootComponent(
  createDevelopmentRoot({
    adapters: isBrowser ? createBrowserAdapters() : createExpoAdapters(),
    // The development server listens on the port after the bundler's.
    apiUrl: `http://${hostname}:${Number(port) + 1}`,
  }),
);
