import {
  getAreaStroke,
  LINE_WIDTHS,
  type MapPalette,
  useMapPalette,
} from 'components/map/mapPalette';
import {Fragment, type ReactNode} from 'react';
import {type MapPolygonProps, Polygon, Polyline} from 'react-native-maps';
import type {RouteMapProps} from 'services/routeMap';
import {useTheme} from 'theme/useTheme';
import type {Point} from 'utils/geometry/outline';
import type {RouteFrame} from 'utils/geometry/routeFrame';
import {
  convertCoverageToLine,
  convertToCoordinate,
  convertToLine,
  type Coordinate,
  limitWeatherShapes,
} from 'utils/map/googleGeometry';
import {AREA_KINDS, type AreaKind} from 'utils/map/mapWeather';
import {memoizeByIdentity} from 'utils/map/memoize';
import {MAX_PIN_COUNT} from 'utils/map/stormPins';

const MAX_OVERLAY_COUNT = 200;
/** The pins, the aircraft, two airports, the route's halo and base, and the coverage line. */
const FIXED_OVERLAY_COUNT = MAX_PIN_COUNT + 6;
const MIN_POLYGON_VERTEX_COUNT = 3;

/** React Native mounts siblings in this order. Google Maps draws markers above all shapes. */
export const Z_INDICES = {airport: 1, stormPin: 2, aircraft: 3, area: 10, wind: 20, route: 30};

const getRingConverter = memoizeByIdentity((frame: RouteFrame) =>
  memoizeByIdentity((ring: Point[]) => ring.map(point => convertToCoordinate(frame, point))),
);

/** Google's polygons cannot be dashed on iOS, so a dotted contour becomes a thinner solid one. */
function getStrokeProps(
  palette: MapPalette,
  kind: AreaKind,
): Pick<MapPolygonProps, 'strokeColor' | 'strokeWidth'> {
  const {color, width, dashLengths} = getAreaStroke(palette, kind);
  return {strokeColor: color, strokeWidth: dashLengths ? width / 2 : width};
}

function RouteLines({route}: Pick<RouteMapProps, 'route'>): ReactNode {
  const {tones} = useTheme();
  const {halo} = useMapPalette();
  const buildLine = (fromKm: number, toKm: number): Coordinate[] =>
    convertToLine(route.frame, [
      [fromKm, 0],
      [toKm, 0],
    ]);
  const wholeLine = buildLine(0, route.frame.lengthKm);
  return (
    <>
      <Polyline
        coordinates={wholeLine}
        strokeColor={halo}
        strokeWidth={LINE_WIDTHS.routeHalo}
        zIndex={Z_INDICES.route}
      />
      <Polyline
        coordinates={wholeLine}
        strokeColor={tones.neutral.fill}
        strokeWidth={LINE_WIDTHS.route}
        zIndex={Z_INDICES.route + 1}
      />
      {route.segments.map(({fromKm, toKm, intensity}, index) => (
        <Polyline
          key={index}
          coordinates={buildLine(fromKm, toKm)}
          strokeColor={tones[intensity].fill}
          strokeWidth={LINE_WIDTHS.route}
          zIndex={Z_INDICES.route + 2}
        />
      ))}
    </>
  );
}

/**
 * Every polygon and line of the Google map. They are the map's last children and are replaced
 * together, for two reasons in react-native-maps: iOS ignores new coordinates for a polygon with
 * the same vertex count, and Android loses track of a child when another is inserted before it.
 */
export function GoogleMapShapes({
  route,
  weather,
  onOpenStorm,
}: Pick<RouteMapProps, 'route' | 'weather' | 'onOpenStorm'>): ReactNode {
  const palette = useMapPalette();
  const convertRing = getRingConverter(route.frame);
  const shapeCount = Math.max(MAX_OVERLAY_COUNT - FIXED_OVERLAY_COUNT - route.segments.length, 0);
  const {areas, windArrows, coverage} = limitWeatherShapes(weather, shapeCount);
  return (
    <Fragment key={weather.id}>
      {areas
        .filter(({outline}) => outline.length >= MIN_POLYGON_VERTEX_COUNT)
        .map(({kind, outline, holes, stormIndex}, index) => (
          <Polygon
            key={index}
            coordinates={convertRing(outline)}
            holes={holes.map(convertRing)}
            fillColor={palette[kind]}
            {...getStrokeProps(palette, kind)}
            zIndex={Z_INDICES.area + AREA_KINDS.indexOf(kind)}
            tappable={stormIndex !== null}
            onPress={stormIndex === null ? undefined : () => onOpenStorm(stormIndex)}
          />
        ))}
      {windArrows.map((arrow, index) => (
        <Polyline
          key={index}
          coordinates={convertRing(arrow)}
          strokeColor={palette.wind}
          strokeWidth={LINE_WIDTHS.wind}
          zIndex={Z_INDICES.wind}
        />
      ))}
      <Polyline
        coordinates={convertCoverageToLine(route.frame, coverage)}
        strokeColor={palette.label}
        strokeWidth={LINE_WIDTHS.wind}
        zIndex={Z_INDICES.wind}
      />
      <RouteLines route={route} />
    </Fragment>
  );
}
