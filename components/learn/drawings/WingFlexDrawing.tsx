import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {CloudLayers} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';

const WING_PATH = 'M14 4Q80 0 139 -16L144 -28L143 -13Q84 8 12 15Z';
const TESTED_WING_PATH = 'M18 5Q92 -2 134 -52';
const FLEX_RANGE_PATH = `${TESTED_WING_PATH}Q141 -36 141 -16Q80 0 18 5Z`;

export function WingFlexDrawing(): ReactNode {
  const {hull, hullShade, wing, livery, panel, line, air} = useDrawingPalette();
  return (
    <SkyScene sky="warm">
      <CloudLayers />
      <G transform={formatTransform({x: 160, y: 112})}>
        {[1, -1].map(side => (
          <G key={side} transform={`scale(${side} 1)`}>
            <Path d={FLEX_RANGE_PATH} fill={air} opacity={0.3} />
            <Path
              d={TESTED_WING_PATH}
              stroke={line}
              strokeWidth={2.2}
              strokeDasharray={[0.1, 5.5]}
            />
            <Path d="M10 -11L52 -19L52 -17L12 -5Z" fill={wing} opacity={0.7} />
            <Path d={WING_PATH} fill={wing} />
            <Path d="M52 7V14" stroke={wing} strokeWidth={4} />
            <Circle cx={52} cy={22} r={11.5} fill={livery} />
            <Circle cx={52} cy={22} r={8.4} fill={panel} stroke={hull} strokeWidth={1.4} />
            <Circle cx={52} cy={22} r={2.4} fill={hullShade} />
          </G>
        ))}
        <Path d="M-3.2 -18L-1 -62Q0 -64 1 -62L3.2 -18Z" fill={livery} />
        <Circle r={21} fill={hull} />
        <Path d="M-20.4 5A21 21 0 0 0 20.4 5Q0 23 -20.4 5Z" fill={hullShade} />
        <Path d="M-14 -3L-11 -9Q0 -11.5 11 -9L14 -3Q0 -6 -14 -3Z" fill={panel} />
        <Path d="M0 -11V-4M-7 -11L-8 -3M7 -11L8 -3" stroke={hull} />
        <Ellipse cy={5} rx={5} ry={4} fill={hullShade} opacity={0.6} />
      </G>
      <DrawingLabel text="Bent in a ground test" x={304} y={48} anchor="end" />
      <DrawingLabel text="In flight" x={272} y={146} targetY={111} />
    </SkyScene>
  );
}
