import type {MapRoute} from 'utils/map/mapRoute';
import type {MapViewport} from 'utils/map/mapViewport';
import type {MapWeather} from 'utils/map/mapWeather';
import type {StormPin} from 'utils/map/stormPins';

/** Only `aircraftAlongKm` changes on every move of the scrubber. */
export interface RouteMapProps {
  viewport: MapViewport;
  route: MapRoute;
  weather: MapWeather;
  stormPins: StormPin[];
  aircraftAlongKm: number;
  onOpenStorm: (stormIndex: number) => void;
}
