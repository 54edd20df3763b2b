import {PlaneShape} from 'components/core/PlaneShape';
import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import {ARC_HEIGHT, ARC_WIDTH, traceRouteArc} from 'utils/flights/routeArc';

const WHOLE_ARC_PATH = traceRouteArc(1).path;

/** A dotted arc with the plane at its top or, given `progress` from 0 to 1, that far along it. */
export function RouteArc({progress}: {progress?: number}): ReactNode {
  const theme = useTheme();
  const color = theme.tones.primary.fill;
  const {path, plane} = traceRouteArc(progress ?? 0.5);
  return (
    <Svg aria-hidden width="100%" height={ARC_HEIGHT} viewBox={`0 0 ${ARC_WIDTH} ${ARC_HEIGHT}`}>
      <Path
        d={WHOLE_ARC_PATH}
        fill="none"
        stroke={theme.secondaryText}
        strokeOpacity={0.7}
        strokeWidth={1.5}
        strokeDasharray="1.5 4.5"
        strokeLinecap="round"
      />
      {progress !== undefined && (
        <Path d={path} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
      )}
      <PlaneShape {...plane} color={color} />
    </Svg>
  );
}
