import type {ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import {formatRingPath} from 'utils/geometry/outline';
import type {ChartCell} from 'utils/storms/stormChartLayout';

/** A rounded, uneven shape around the origin, whose rightmost point is (1, 0). */
const SYMBOL_PATH =
  'M1 0C1 .4 .3 .95 -.25 1.1C-.8 1.25 -1.02 .7 -1.04 .1C-1.06 -.5 -.7 -1.04 -.1 -1.02C.45 -1 1 -.45 1 0Z';
const CORE_SCALE = 0.73;

/** Replaces the outline where the route is compressed. It is rotated to touch `nearestEdge`. */
function CellSymbol({center: [x, y], nearestEdge, radius}: ChartCell): ReactNode {
  const {fill} = useTheme().tones.storm;
  const angleDeg = (Math.atan2(nearestEdge[1] - y, nearestEdge[0] - x) * 180) / Math.PI;
  return (
    <G fill={fill} transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${radius})`}>
      <Path d={SYMBOL_PATH} fillOpacity={0.35} />
      <Path d={SYMBOL_PATH} fillOpacity={0.6} transform={`scale(${CORE_SCALE})`} />
    </G>
  );
}

/** One storm on the cross-track plot, with a line to the route at the closest pass. */
export function CrossTrackCell({cell}: {cell: ChartCell}): ReactNode {
  const {fill, text} = useTheme().tones.storm;
  const {routePoint, nearestEdge, center, radius, outline} = cell;
  if (cell.isCrowded) {
    return <Circle cx={center[0]} cy={center[1]} r={radius} fill={fill} fillOpacity={0.8} />;
  }
  return (
    <>
      {outline ? (
        <Path d={formatRingPath(outline)} fill={fill} fillRule="evenodd" fillOpacity={0.4} />
      ) : (
        <CellSymbol {...cell} />
      )}
      <Path
        d={`M${nearestEdge.join(' ')}L${routePoint.join(' ')}`}
        stroke={text}
        strokeWidth={1.3}
        strokeDasharray="3 3"
      />
    </>
  );
}
