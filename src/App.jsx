import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext } from './config/services';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/session/FailureScreen';
import { createStore } from './store/createStore';
import { selectSession } from './store/session/sessionSlice';
import { restoreSession } from './store/session/sessionThunks';
import { fontAssets } from './theme/fontAssets';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session are read. */
function Launcher() {
  const dispatch = useDispatch();
  const { status } = useSelector(selectSession);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (status === 'failed') return <FailureScreen onRetry={() => dispatch(restoreSession())} />;
  return (
    <ErrorBoundary renderFallback={(retry) => <FailureScreen onRetry={retry} />}>
      <RootNavigator />
    </ErrorBoundary>
  );
}

/** `services` are the device adapters; see `src/devices/index.js`. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppProviders>
              <Launcher />
            </AppProviders>
          </KeyboardProvider>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
