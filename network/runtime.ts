import type {QueryClient} from '@tanstack/react-query';
import {createAccountFlightRepository} from 'network/accountFlightRepository';
import {type ApiClient, createApiClient} from 'network/apiClient';
import {restoreGuestFlights} from 'network/flightCache';
import type {FlightRepository} from 'network/flightRepository';
import {createGuestFlightRepository} from 'network/guestFlightRepository';
import {createQueryClient} from 'network/queryClient';
import {
  restoreQueries,
  startPersistingQueries,
  type WriteFailureStore,
} from 'network/queryPersistence';
import type {AppServices} from 'services/appServices';
import {loadStores} from 'stores/loadStores';

/** The services and the objects built on them, shared by the screens and the background task. */
export interface Runtime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  cacheWriteFailures: WriteFailureStore;
  accountFlights: FlightRepository;
  guestFlights: FlightRepository;
}

const runtimeByServices = new WeakMap<AppServices, Promise<Runtime>>();

async function createRuntime(services: AppServices): Promise<Runtime> {
  const api = createApiClient(services);
  const queryClient = createQueryClient();
  await Promise.all([
    loadStores(),
    restoreQueries(queryClient),
    restoreGuestFlights(queryClient, services.clock.getTime()),
  ]);
  const cacheWriteFailures = startPersistingQueries(queryClient);
  return {
    services,
    api,
    queryClient,
    cacheWriteFailures,
    accountFlights: createAccountFlightRepository(api),
    guestFlights: createGuestFlightRepository(api, services.clock),
  };
}

/** Loads what the device has stored, without the network. Later calls share the first success. */
export function loadRuntime(services: AppServices): Promise<Runtime> {
  const runtime = runtimeByServices.get(services) ?? createRuntime(services);
  runtimeByServices.set(services, runtime);
  runtime.catch(() => runtimeByServices.delete(services));
  return runtime;
}
