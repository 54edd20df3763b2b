import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {Cloud} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';

export function SeatBeltSignDrawing(): ReactNode {
  const {panel, sun, warm, line, hull} = useDrawingPalette();
  return (
    <SkyScene sky="dusk">
      <Rect
        transform="translate(48 112)"
        width={156}
        height={48}
        rx={10}
        fill={sun}
        opacity={0.3}
      />
      <Path
        d="M48 108Q48 100 56 100H118Q126 100 126 92Q126 100 134 100H196Q204 100 204 108"
        stroke={warm}
        strokeWidth={2}
      />
      <G transform={formatTransform({x: 126, y: 54})}>
        <Rect
          transform="translate(-66 -30)"
          width={132}
          height={60}
          rx={20}
          fill={panel}
          stroke={hull}
          strokeWidth={3}
        />
        <G fill={sun}>
          <Rect transform="translate(-52 -8)" width={18} height={16} rx={2} />
          <Rect transform="translate(-32 -14)" width={30} height={28} rx={6} />
          <Path d="M10 -8H20L24 -12H30V12H24L20 8H10Q6 8 6 4V-4Q6 -8 10 -8Z" />
          <Rect transform="translate(32 -8)" width={20} height={16} rx={2} />
        </G>
        <Rect
          transform="translate(-26 -8)"
          width={17}
          height={16}
          rx={3}
          stroke={panel}
          strokeWidth={1.6}
        />
        <Rect transform="translate(10.5 -3.5)" width={6} height={7} rx={1.5} fill={panel} />
      </G>
      <Cloud x={268} y={56} scale={0.85} opacity={0.6} />
      <FlowLine
        points={sampleCurve(
          14,
          216,
          x => 136 + 6 * computeGaussian(x, 126, 22) * Math.sin(x / 2.4),
        )}
        color={line}
        width={2.5}
      />
      <SideAirliner x={266} y={138} scale={0.84} />
      <DrawingLabel text="On early" x={52} y={180} />
      <DrawingLabel text="Bumps" x={126} y={180} />
      <DrawingLabel text="Off late" x={200} y={180} />
    </SkyScene>
  );
}
