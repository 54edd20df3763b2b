import {noop} from '@tanstack/react-query';
import {App} from 'App';
import {registerRootComponent} from 'expo';
import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {loadRuntime} from 'network/runtime';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppServices} from 'services/appServices';
import {registerBackgroundTask} from 'services/backgroundTask';

/** Starts the app on a phone with the services of an entry point. */
export function registerApp(services: AppServices): void {
  // When the OS refuses the task, flights still refresh whenever the app is open.
  registerBackgroundTask(() => loadRuntime(services).then(runBackgroundRefresh)).catch(noop);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
