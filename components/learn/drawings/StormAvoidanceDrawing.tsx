import {TopAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {Cloud} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

const CELL_PATH = 'M-34 -6C-36 -24 -16 -36 2 -32S38 -20 36 0S22 34 0 32S-32 14 -34 -6Z';
const BOLT_PATH = 'M2 -9L-6 2H-1L-2 9L6 -2H1Z';

export function StormAvoidanceDrawing(): ReactNode {
  const {air, line, storm, stormCore, label, sun, panel} = useDrawingPalette();
  return (
    <SkyScene sky="green">
      <Cloud x={40} y={40} scale={0.7} opacity={0.6} />
      <Cloud x={288} y={178} scale={0.6} opacity={0.6} />
      <G transform={formatTransform({x: 84, y: 130})}>
        <Path d="M0 0L139 -56A150 150 0 0 1 139 56Z" fill={air} opacity={0.25} />
        <Path
          d="M28 -11A30 30 0 0 1 28 11M51 -20A55 55 0 0 1 51 20M74 -30A80 80 0 0 1 74 30"
          stroke={air}
          strokeWidth={1.6}
        />
      </G>
      <FlowLine
        points={[
          [90, 130],
          [308, 130],
        ]}
        color={label}
        opacity={0.45}
        isDotted
      />
      <G transform={formatTransform({x: 196, y: 132})}>
        <Path d={CELL_PATH} fill={storm} opacity={0.45} />
        <Path d={CELL_PATH} fill={storm} transform="rotate(50) scale(0.72)" />
        <Path d={CELL_PATH} fill={panel} stroke={stormCore} transform="rotate(110) scale(0.42)" />
        <Path d={BOLT_PATH} fill={sun} />
      </G>
      <FlowLine
        points={[
          [84, 130],
          [108, 130],
          [146, 54],
          [246, 54],
          [282, 130],
          [308, 130],
        ]}
        color={line}
        width={3}
        hasArrow
      />
      <TopAirliner x={50} y={130} scale={0.72} />
      <DrawingLabel text="The route flown" x={196} y={40} />
      <DrawingLabel text="Radar looks ahead" x={122} y={188} targetY={144} />
    </SkyScene>
  );
}
