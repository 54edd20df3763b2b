import {LandDrawing} from 'components/map/LandDrawing';
import {RouteDrawing} from 'components/map/RouteDrawing';
import {WeatherDrawing} from 'components/map/WeatherDrawing';
import {memo, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import type {RouteMapProps} from 'services/routeMap';
import {translatePoint} from 'utils/geometry/outline';
import {projectRouteLand} from 'utils/map/mapLand';
import {interpolateScreenAngleDeg} from 'utils/map/mapRoute';
import {createScreenProjection} from 'utils/map/mapViewport';

const REDRAW_STEP_POINTS = 48;
/** The drawing extends this far beyond each side of the map, so it can move without a redraw. */
const MARGIN_POINTS = 40;
/** Land reaches this multiple of the weather's distance from the route. */
const LAND_MARGIN_SCALE = 1.5;

const MemoizedLandDrawing = memo(LandDrawing);
const MemoizedWeatherDrawing = memo(WeatherDrawing);
const MemoizedRouteDrawing = memo(RouteDrawing);

function formatRoutePath(fromKm: number, toKm: number): string {
  return `M${fromKm} 0H${toKm}`;
}

interface SvgMapCanvasProps extends Pick<RouteMapProps, 'viewport' | 'route' | 'weather'> {
  cameraAlongKm: number;
}

function CanvasDrawing({viewport, route, weather, cameraAlongKm}: SvgMapCanvasProps): ReactNode {
  const {width, height, pointsPerKm} = viewport;
  const {frame} = route;
  const landMarginKm = weather.coverage.halfCrossKm * LAND_MARGIN_SCALE;
  const landPaths = useMemo(() => projectRouteLand(frame, landMarginKm), [frame, landMarginKm]);
  const angleDeg = interpolateScreenAngleDeg(frame, cameraAlongKm);
  const [x, y] = createScreenProjection(viewport, angleDeg, cameraAlongKm).projectPoint([0, 0]);
  const translation = `translate(${x + MARGIN_POINTS} ${y + MARGIN_POINTS})`;
  return (
    <Svg width={width + 2 * MARGIN_POINTS} height={height + 2 * MARGIN_POINTS}>
      <G transform={`${translation} rotate(${angleDeg}) scale(${pointsPerKm})`}>
        <MemoizedLandDrawing paths={landPaths} scale={pointsPerKm} />
        <MemoizedWeatherDrawing weather={weather} pointsPerKm={pointsPerKm} />
        <MemoizedRouteDrawing route={route} formatPath={formatRoutePath} scale={pointsPerKm} />
      </G>
    </Svg>
  );
}

const MemoizedCanvasDrawing = memo(CanvasDrawing);

/** Redrawing an SVG is slow, so it is drawn for a rounded camera position and moved as a view. */
export function SvgMapCanvas(props: SvgMapCanvasProps): ReactNode {
  const {viewport, route, cameraAlongKm} = props;
  const stepKm = REDRAW_STEP_POINTS / viewport.pointsPerKm;
  const drawnAlongKm = Math.round(cameraAlongKm / stepKm) * stepKm;
  const angleDeg = interpolateScreenAngleDeg(route.frame, cameraAlongKm);
  const {projectPoint} = createScreenProjection(viewport, angleDeg, cameraAlongKm);
  const center = projectPoint([cameraAlongKm, 0]);
  const [translateX, translateY] = translatePoint(projectPoint([drawnAlongKm, 0]), center, -1);
  const rotate = `${(angleDeg - interpolateScreenAngleDeg(route.frame, drawnAlongKm)).toFixed(3)}deg`;
  const transformOrigin = [center[0] + MARGIN_POINTS, center[1] + MARGIN_POINTS, 0];
  return (
    <View
      style={[styles.canvas, {transformOrigin, transform: [{translateX}, {translateY}, {rotate}]}]}>
      <MemoizedCanvasDrawing {...props} cameraAlongKm={drawnAlongKm} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', left: -MARGIN_POINTS, top: -MARGIN_POINTS},
});
