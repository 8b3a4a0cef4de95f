import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { persistStore, type PersistorOptions } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary, KeyboardProvider } from '@/components/layout';
import { ToastHost } from '@/components/ui';
import { signedOutRoutes } from '@/features/auth';
import { StorageGate } from '@/features/startup';
import { store, useDeviceState } from '@/store';
import { useTheme } from '@/theme';
import { AppearanceProvider } from './AppearanceProvider';
import { createQueryClient } from './queryClient';
import { createLinking, DOCUMENT_TITLE_OPTIONS, RootStack } from './RootStack';
import { SignedInNavigator } from './SignedInNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';

const queryClient = createQueryClient();
// Started by StorageGate. `manualPersist` is documented but missing from the library's types.
const persistor = persistStore(store, { manualPersist: true } as PersistorOptions);
const signedOutLinking = createLinking(signedOutRoutes, 'SignIn');

function SessionNavigator() {
  const theme = useTheme();
  const userId = useDeviceState((state) => state.session.userId);
  if (userId === null) {
    return (
      <NavigationContainer theme={theme} linking={signedOutLinking} documentTitle={DOCUMENT_TITLE_OPTIONS}>
        <RootStack routes={signedOutRoutes} />
      </NavigationContainer>
    );
  }
  return (
    <WorkspaceProvider key={userId} userId={userId}>
      <SignedInNavigator />
    </WorkspaceProvider>
  );
}

export function App() {
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <ErrorBoundary>
                <StorageGate onClaimed={() => persistor.persist()}>
                  <PersistGate persistor={persistor}>
                    <SessionNavigator />
                  </PersistGate>
                </StorageGate>
              </ErrorBoundary>
              <ToastHost />
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
