import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { SecureStorage } from '@/adapters/secureStorage';
import { createAppRoot, type AppRootOptions } from '@/AppRoot';
import { createSessionService } from '@/services/session/sessionService';
import { createCredentials } from '@/storage/credentials';
import { createEmitter } from '@/utils/observable';

import { DEMO_LOGIN } from './demo/demoLogin';
import { signInWithTestCode } from './testLogin';

/** Wraps the app root in a one-tap demo login, shown while nobody is signed in. */
export function createDevelopmentRoot({ adapters, apiUrl }: AppRootOptions): ComponentType {
  const storageChanges = createEmitter();
  const secureStorage: SecureStorage = {
    getItem: adapters.secureStorage.getItem,
    setItem: (key, value) => adapters.secureStorage.setItem(key, value).then(storageChanges.emit),
    deleteItem: (key) => adapters.secureStorage.deleteItem(key).then(storageChanges.emit),
  };
  const AppRoot = createAppRoot({ adapters: { ...adapters, secureStorage }, apiUrl });

  async function storeDemoCredentials(): Promise<void> {
    const session = createSessionService({ ...adapters, secureStorage }, apiUrl);
    await signInWithTestCode(session, apiUrl, DEMO_LOGIN.email);
    await session.restoreKey(DEMO_LOGIN.phrase);
    await session.stop();
  }

  return function DevelopmentRoot(): ReactNode {
    const [isSignedOut, setIsSignedOut] = useState(false);
    const [loginState, setLoginState] = useState<'idle' | 'running' | 'failed'>('idle');

    useEffect(() => {
      const readSession = async (): Promise<void> =>
        setIsSignedOut((await createCredentials(secureStorage).session.read()) === null);
      void readSession();
      return storageChanges.subscribe(readSession);
    }, []);

    function openDemo(): void {
      setLoginState('running');
      storeDemoCredentials().then(
        () => setLoginState('idle'),
        () => setLoginState('failed'),
      );
    }

    // The app root reads the stored credentials when it mounts again.
    if (loginState === 'running') return null;
    return (
      <View style={styles.root}>
        <AppRoot />
        {isSignedOut && (
          <Pressable role="button" testID="demo-login" onPress={openDemo} style={styles.button}>
            <Text style={styles.label}>
              {loginState === 'failed' ? 'Demo failed: retry' : 'Open demo'}
            </Text>
          </Pressable>
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  button: {
    position: 'absolute',
    top: 56,
    right: 0,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderTopLeftRadius: 24,
    borderBottomLeftRadius: 24,
    backgroundColor: '#5B3A96',
  },
  label: { color: '#FFFFFF', fontSize: 13, fontWeight: '600' },
});
