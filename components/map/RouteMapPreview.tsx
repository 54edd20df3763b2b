import {GradientEllipse} from 'components/map/GradientEllipse';
import {LandDrawing} from 'components/map/LandDrawing';
import {AIRPORT_MARKER_SIZE, AirportMarker, getMarkerPosition} from 'components/map/MapMarkers';
import {LINE_WIDTHS, useMapPalette} from 'components/map/mapPalette';
import {RouteDrawing} from 'components/map/RouteDrawing';
import {useMapRoute} from 'hooks/useMapRoute';
import {type ReactNode, useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {isBumpy} from 'utils/forecast/forecastPeriods';
import {createPreviewScene, type PreviewScene} from 'utils/map/mapPreview';
import {listAirportPoints} from 'utils/map/mapRoute';

const STORM_RADIUS = 4;
const BUMP_RADIUS = 24;

interface RouteMapPreviewProps {
  flight: FlightSummary;
  forecast: Forecast;
  width: number;
  height: number;
}

/** The whole route with its bumps and storms, drawn from the forecast alone. */
export function RouteMapPreview({
  flight,
  forecast,
  width,
  height,
}: RouteMapPreviewProps): ReactNode {
  const {tones} = useTheme();
  const palette = useMapPalette();
  const route = useMapRoute(flight, forecast);
  const scene = useMemo(
    () => createPreviewScene(route.frame, width, height),
    [route.frame, width, height],
  );
  // The forecast above the card appears first, and the land in a later render.
  const deferredScene = useDeferredValue<PreviewScene | null>(scene, null);
  const landPaths = useMemo(() => deferredScene?.projectLandPaths(), [deferredScene]);
  return (
    <View style={{backgroundColor: palette.water}}>
      <Svg width={width} height={height}>
        {landPaths && <LandDrawing paths={landPaths} scale={1} />}
        {route.segments.filter(isBumpy).map(({fromKm, toKm, intensity}, index) => (
          <GradientEllipse
            key={index}
            center={scene.projectPoint([(fromKm + toKm) / 2, 0])}
            radii={[BUMP_RADIUS, BUMP_RADIUS]}
            color={tones[intensity].fill}
            opacity={0.45}
          />
        ))}
        {forecast.storms?.map(scene.locateStorm).map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={STORM_RADIUS}
            fill={palette.storm}
            stroke={palette.stormHalo}
            strokeWidth={LINE_WIDTHS.stormHalo}
          />
        ))}
        <RouteDrawing route={route} formatPath={scene.formatRoutePath} scale={1} />
      </Svg>
      {listAirportPoints(route, scene.getAngleDeg).map(({code, point, isLabelAbove}) => (
        <View key={code} style={getMarkerPosition(scene.projectPoint(point), AIRPORT_MARKER_SIZE)}>
          <AirportMarker code={code} isLabelAbove={isLabelAbove} />
        </View>
      ))}
    </View>
  );
}
