import {LINE_WIDTHS, useMapPalette} from 'components/map/mapPalette';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {MapRoute} from 'utils/map/mapRoute';

interface RouteDrawingProps {
  route: MapRoute;
  formatPath: (fromKm: number, toKm: number) => string;
  /** Points per unit of the paths. */
  scale: number;
}

/** The route, colored by intensity and gray where it has no forecast. */
export function RouteDrawing({route, formatPath, scale}: RouteDrawingProps): ReactNode {
  const {tones} = useTheme();
  const {halo} = useMapPalette();
  const wholePath = formatPath(0, route.frame.lengthKm);
  return (
    <G fill="none" strokeWidth={LINE_WIDTHS.route / scale}>
      <Path d={wholePath} stroke={halo} strokeWidth={LINE_WIDTHS.routeHalo / scale} />
      <Path d={wholePath} stroke={tones.neutral.fill} />
      {route.segments.map(({fromKm, toKm, intensity}, index) => (
        <Path key={index} d={formatPath(fromKm, toKm)} stroke={tones[intensity].fill} />
      ))}
    </G>
  );
}
