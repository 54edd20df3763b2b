import type {ComponentType} from 'react';
import type {Billing} from 'services/billing';
import type {Clock} from 'services/clock';
import type {Connectivity} from 'services/connectivity';
import type {DateTimePickerProps} from 'services/dateTimePicker';
import type {LiveUpdates} from 'services/liveUpdates';
import type {Push} from 'services/push';
import type {RouteMapProps} from 'services/routeMap';
import type {ShareSheet} from 'services/shareSheet';
import type {TokenStorage} from 'services/tokenStorage';

/** What an entry point constructs and passes to `<App>`. */
export interface AppServices {
  apiUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  liveUpdates: LiveUpdates;
  push: Push;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RouteMap: ComponentType<RouteMapProps>;
}
