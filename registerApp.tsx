import {App} from 'App';
import {registerRootComponent} from 'expo';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppServices} from 'services/appServices';

/** Starts the app on a phone with the services of an entry point. */
export function registerApp(services: AppServices): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
