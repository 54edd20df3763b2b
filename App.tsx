import Ionicons from '@expo/vector-icons/Ionicons';
import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {ErrorBoundary} from 'components/core/ErrorBoundary';
import {AppErrorScreen} from 'components/screens/AppErrorScreen';
import {RootStack} from 'components/screens/navigation/RootStack';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useRefetchTriggers} from 'hooks/useRefetchTriggers';
import {useRootBackground} from 'hooks/useRootBackground';
import {RuntimeContext} from 'hooks/useRuntime';
import {loadRuntime, type Runtime} from 'network/runtime';
import {type ReactNode, Suspense, use, useMemo, useState} from 'react';
import {LINKING} from 'routes';
import type {AppServices} from 'services/appServices';
import {createNavigationTheme} from 'theme/navigationTheme';
import {FONT_ASSETS} from 'theme/typography';
import {useTheme} from 'theme/useTheme';

// The splash screen stays until the stored data is loaded, so the first frame needs no spinner.
void SplashScreen.preventAutoHideAsync();

// A retry ignores the link that opened the app, since that screen may be the one that failed.
const RETRY_LINKING = {...LINKING, getInitialURL: () => null};

interface AppProps {
  services: AppServices;
}

interface LoadedAppProps {
  runtimePromise: Promise<Runtime>;
  linking: typeof LINKING;
}

function LoadedApp({runtimePromise, linking}: LoadedAppProps): ReactNode {
  const runtime = use(runtimePromise);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
          <RootStack />
        </NavigationContainer>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

function RestartableApp({services}: AppProps): ReactNode {
  const [runtimePromise, setRuntimePromise] = useState(() => loadRuntime(services));
  const [retryCount, setRetryCount] = useState(0);

  function restartApp(): void {
    setRuntimePromise(loadRuntime(services));
    setRetryCount(retryCount + 1);
  }

  const linking = retryCount === 0 ? LINKING : RETRY_LINKING;
  return (
    <ErrorBoundary key={retryCount} fallback={<AppErrorScreen onRetry={restartApp} />}>
      <Suspense>
        <LoadedApp runtimePromise={runtimePromise} linking={linking} />
      </Suspense>
    </ErrorBoundary>
  );
}

export function App({services}: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({...FONT_ASSETS, ...Ionicons.font});
  useRefetchTriggers(services.connectivity);
  useRootBackground();
  return (areFontsLoaded || fontError) && <RestartableApp services={services} />;
}
