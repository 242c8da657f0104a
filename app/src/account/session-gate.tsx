import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDevice } from '../device/use-device';
import { SignInScreen } from '../sign-in/sign-in-screen';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { space } from '../ui/theme';
import { Sessions } from './sessions';
import { SignedIn } from './signed-in';

// Sign-in has no account, and so no account's query cache.
const signInQueries = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

/** Shows Sign-in or the learner's own screens. */
export function SessionGate(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const [sessions] = useState(() => new Sessions(device));
  const state = useStore(sessions.state);

  useEffect(() => {
    void sessions.restore();
    return () => sessions.close();
  }, [sessions]);

  switch (state.status) {
    case 'opening':
      return null;
    case 'signedOut':
      return (
        <QueryClientProvider client={signInQueries}>
          <SignInScreen hasExpired={state.hasExpired} onSignedIn={(session) => sessions.signIn(session)} />
        </QueryClientProvider>
      );
    case 'signedIn':
      return <SignedIn account={state.account} signOut={() => sessions.signOut(state.account)} />;
    case 'unopenable':
      return (
        <SafeAreaView style={{ padding: space.lg }}>
          <EmptyState icon="alert" title={t('sync.notOpened')} message={t('sync.freeSpace')}>
            <Button label={t('common.tryAgain')} onPress={() => sessions.restore()} />
          </EmptyState>
        </SafeAreaView>
      );
  }
}
