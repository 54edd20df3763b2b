import Ionicons from '@expo/vector-icons/Ionicons';
import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {RootStack} from 'components/screens/navigation/RootStack';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useRefetchTriggers} from 'hooks/useRefetchTriggers';
import {RuntimeContext} from 'hooks/useRuntime';
import {loadRuntime} from 'network/runtime';
import {type ReactNode, Suspense, use, useMemo} from 'react';
import {LINKING} from 'routes';
import type {AppServices} from 'services/appServices';
import {createNavigationTheme} from 'theme/navigationTheme';
import {FONT_ASSETS} from 'theme/typography';
import {useTheme} from 'theme/useTheme';

// The splash screen stays until the stored data is loaded, so the first frame needs no spinner.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

function LoadedApp({services}: AppProps): ReactNode {
  const runtime = use(loadRuntime(services));
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <NavigationContainer theme={navigationTheme} linking={LINKING} onReady={SplashScreen.hide}>
          <RootStack />
        </NavigationContainer>
      </QueryClientProvider>
    </RuntimeContext>
  );
}

export function App({services}: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({...FONT_ASSETS, ...Ionicons.font});
  useRefetchTriggers(services.connectivity);
  return <Suspense>{(areFontsLoaded || fontError) && <LoadedApp services={services} />}</Suspense>;
}
