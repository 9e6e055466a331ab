import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { CrashScreen } from '@/components/navigation/CrashScreen';
import { Screen } from '@/components/navigation/Screen';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionService } from '@/context/SessionContext';
import { useTheme } from '@/context/ThemeContext';
import { useSessionState } from '@/hooks/useSession';

const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

const START_ROUTES = {
  signedOut: 'welcome',
  needsKeySetup: 'key-setup',
  needsKeyRestore: 'key-restore',
  ready: '(account)',
} as const;

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <CrashScreen onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const session = useSessionService();
  const { status } = useSessionState();
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <Screen />;
  if (status === 'unavailable') return <CrashScreen onRetry={session.start} />;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const redirectTo = START_ROUTES[status];
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'ready'} redirectTo={redirectTo}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'} redirectTo={redirectTo}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needsKeySetup'} redirectTo={redirectTo}>
          <Stack.Screen name="key-setup" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'needsKeyRestore'} redirectTo={redirectTo}>
          <Stack.Screen name="key-restore" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
