import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { createExpoAdapters } from '@/adapters';
import { parseApiUrl } from '@/utils/apiUrl';

import { createAppRoot } from './AppRoot';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createAppRoot({ adapters: createExpoAdapters(), apiUrl }));
