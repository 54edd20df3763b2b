import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {Cloud, Runway} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Ellipse, G, Path} from 'react-native-svg';

const HOLDING_LEVELS = [
  {y: 48, planeX: 92},
  {y: 80, planeX: 58},
  {y: 112, planeX: 84},
];

export function CirclingDrawing(): ReactNode {
  const {line, warm, land, landShade} = useDrawingPalette();
  return (
    <SkyScene sky="warm">
      <Path d="M0 174Q70 166 150 170T320 166V200H0Z" fill={land} />
      <Path d="M0 188Q60 180 130 194T320 196V200H0Z" fill={landShade} />
      <Runway x={246} y={183} />
      <Cloud x={196} y={42} scale={0.8} opacity={0.7} />
      <FlowLine
        points={[
          [96, 122],
          [132, 122],
          [186, 158],
          [212, 158],
        ]}
        color={line}
        width={2.5}
        isDotted
      />
      {HOLDING_LEVELS.map(({y, planeX}) => (
        <G key={y}>
          <Ellipse
            cx={76}
            cy={y}
            rx={60}
            ry={11}
            stroke={line}
            strokeWidth={1.8}
            strokeOpacity={0.7}
            fill={line}
            fillOpacity={0.07}
          />
          <SideAirliner x={planeX} y={y + 10} scale={0.46} />
        </G>
      ))}
      <FlowLine
        points={[
          [212, 158],
          [228, 158],
          [246, 146],
        ]}
        color={warm}
        width={2.5}
      />
      <SideAirliner x={277} y={132} scale={0.62} rotationDeg={-24} />
      <DrawingLabel text="Each at its own level" x={76} y={26} />
      <DrawingLabel text="Going around" x={266} y={104} />
    </SkyScene>
  );
}
