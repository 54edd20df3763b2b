import {GLOBE_COLORS} from 'components/globe/globeColors';
import {GlobeSurface} from 'components/globe/GlobeSurface';
import {type ReactNode, useDeferredValue, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {FlightSummary} from 'types/generated/api';
import {buildLogbookScene, type LogbookLayout} from 'utils/globe/logbookScene';
import {formatCount} from 'utils/units';

/** Beyond this count, routes are drawn thinner so that they do not hide the land. */
const MAX_BOLD_ROUTE_COUNT = 30;

interface LogbookGlobeProps {
  flights: FlightSummary[];
  layout: LogbookLayout;
}

/** Every flown route on one globe. It is drawn after the rest of the screen has appeared. */
export function LogbookGlobe({flights, layout}: LogbookGlobeProps): ReactNode {
  const drawnFlights = useDeferredValue<FlightSummary[] | null>(flights, null);
  const scene = useMemo(
    () => drawnFlights && buildLogbookScene(drawnFlights, layout),
    [drawnFlights, layout],
  );
  if (!scene) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`A globe with ${formatCount(scene.routeCount, 'route')} you’ve flown`}
      style={StyleSheet.absoluteFill}>
      <GlobeSurface camera={scene.camera} />
      <Svg {...layout.canvas} style={StyleSheet.absoluteFill}>
        <Path
          d={scene.routesPath}
          fill="none"
          stroke={GLOBE_COLORS.route}
          strokeWidth={scene.routeCount > MAX_BOLD_ROUTE_COUNT ? 0.6 : 1.7}
          strokeLinecap="round"
        />
        <Path d={scene.airportsPath} fill={GLOBE_COLORS.airport} />
      </Svg>
    </View>
  );
}
