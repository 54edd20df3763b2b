import {SIDE_FIN_PATH, SIDE_FUSELAGE_PATH, SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform, type Placement} from 'components/learn/shapes/placement';
import {Cloud, CloudLayers} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

const PLANE: Placement = {x: 152, y: 116, scale: 1.9};
const ENTRY_PATH = 'M276 48L262 76L274 80L256 100L263 104L248 118';
const EXIT_PATH = 'M56 110L42 132L52 136L32 160L40 164L24 186';

export function LightningDrawing(): ReactNode {
  const {storm, sun, warm} = useDrawingPalette();
  return (
    <SkyScene sky="dusk">
      <CloudLayers />
      <Cloud x={226} y={30} scale={1.2} color={storm} opacity={0.5} />
      <Path d={ENTRY_PATH + EXIT_PATH} stroke={sun} strokeWidth={9} opacity={0.4} />
      <Path d={ENTRY_PATH + EXIT_PATH} stroke={warm} strokeWidth={2.6} />
      <Cloud x={274} y={36} scale={1.5} color={storm} />
      <G transform={formatTransform(PLANE)}>
        <Path d={SIDE_FUSELAGE_PATH + SIDE_FIN_PATH} stroke={sun} strokeWidth={7} opacity={0.4} />
        <Path d={SIDE_FUSELAGE_PATH + SIDE_FIN_PATH} stroke={warm} strokeWidth={2.6} />
      </G>
      <SideAirliner {...PLANE} />
      <FlowLine
        points={[
          [206, 90],
          [130, 90],
        ]}
        color={warm}
        hasArrow
      />
      <DrawingLabel text="In at the nose" x={248} y={160} targetY={128} />
      <DrawingLabel text="Along the skin" x={168} y={78} />
      <DrawingLabel text="Out at the tail" x={52} y={160} anchor="start" />
    </SkyScene>
  );
}
