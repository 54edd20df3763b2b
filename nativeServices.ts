import {NativeDateTimePicker} from 'components/form/NativeDateTimePicker';
import {GoogleRouteMap} from 'components/map/GoogleRouteMap';
import type {AppServices} from 'services/appServices';
import {disconnectedBilling} from 'services/billing';
import {systemClock} from 'services/clock';
import {createNetInfoConnectivity} from 'services/connectivity';
import {createDevicePush} from 'services/devicePush';
import {createSocketLiveUpdates} from 'services/liveUpdates';
import {nativeShareSheet} from 'services/shareSheet';
import {secureTokenStorage} from 'services/tokenStorage';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    billing: disconnectedBilling,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(apiUrl),
    liveUpdates: createSocketLiveUpdates(apiUrl),
    push: createDevicePush(),
    shareSheet: nativeShareSheet,
    tokenStorage: secureTokenStorage,
    DateTimePicker: NativeDateTimePicker,
    RouteMap: GoogleRouteMap,
  };
}
