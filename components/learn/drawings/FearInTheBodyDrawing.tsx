import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';
import {formatCurvePath} from 'utils/geometry/svgPath';

const HEART_PATH =
  'M0 10C-16 0 -11 -11 -4.5 -9.5Q-1.5 -8.8 0 -5.5Q1.5 -8.8 4.5 -9.5C11 -11 16 0 0 10Z';
const HEARTBEAT_XS = [26, 58, 80, 97, 114, 132, 153, 179, 210, 246, 286];

function getFearY(x: number): number {
  return 140 - 94 * computeGaussian(x, 108, x < 108 ? 44 : 92);
}

export function FearInTheBodyDrawing(): ReactNode {
  const {warm, hull} = useDrawingPalette();
  const {smooth} = useTheme().tones;
  const wave = sampleCurve(0, 320, getFearY);
  const innerWave = sampleCurve(0, 320, x => 74 + getFearY(x - 14) * 0.56);
  const heartbeats = HEARTBEAT_XS.map(x => `H${x - 5}l2.5 -12l4 19l2.5 -7`).join('');
  return (
    <SkyScene sky="green">
      <Path d={`${formatCurvePath(wave)}V200H0Z`} fill={smooth.fill} opacity={0.35} />
      <Path d={`${formatCurvePath(innerWave)}V200H0Z`} fill={smooth.fill} opacity={0.55} />
      <FlowLine points={wave} color={smooth.text} width={2.5} />
      <Path d={`M0 176${heartbeats}H320`} stroke={hull} strokeWidth={1.8} />
      <G stroke={hull} strokeWidth={1.6}>
        <Path
          d={HEART_PATH}
          transform={formatTransform({x: 110, y: getFearY(110), scale: 1.3})}
          fill={warm}
        />
        <Path
          d={HEART_PATH}
          transform={formatTransform({x: 270, y: getFearY(270)})}
          fill={smooth.fill}
        />
      </G>
      <DrawingLabel text="It builds" x={58} y={92} anchor="end" />
      <DrawingLabel text="It peaks" x={110} y={24} />
      <DrawingLabel text="It eases" x={270} y={116} />
    </SkyScene>
  );
}
