import {TopAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {Cloud, Runway} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

const THRUST_PATH = 'M-12 -20.5H-34M-12 -18H-40M-12 -15.5H-30';
const STOPPED_ENGINE_PATH = 'M9 14.5H15.4Q18 14.5 18 17V19Q18 21.5 15.4 21.5H4.3Z';

export function EnginesDrawing(): ReactNode {
  const {line, land, landShade, hull, rockShade} = useDrawingPalette();
  return (
    <SkyScene sky="blue">
      <Path d="M252 0C252 36 214 48 216 92S252 150 236 200H320V0Z" fill={land} opacity={0.4} />
      <Path d="M266 0C264 40 226 52 228 92S264 150 250 200H320V0Z" fill={land} />
      <Path d="M320 128C292 128 284 166 290 200H320ZM296 0Q294 40 320 48V0Z" fill={landShade} />
      <Cloud x={184} y={28} scale={0.6} opacity={0.7} />
      <Cloud x={170} y={172} scale={0.75} opacity={0.7} />
      <Runway x={274} y={100} scale={0.8} />
      <FlowLine
        points={[
          [170, 100],
          [226, 100],
        ]}
        color={line}
        width={2.5}
        isDotted
        hasArrow
      />
      <G transform={formatTransform({x: 90, y: 100, scale: 1.44})}>
        <Path d={THRUST_PATH} stroke={line} strokeWidth={1.2} />
        <TopAirliner x={0} y={0} />
        <Path d={STOPPED_ENGINE_PATH} fill={hull} stroke={rockShade} strokeWidth={0.9} />
      </G>
      <DrawingLabel text="One running" x={128} y={72} anchor="start" />
      <DrawingLabel text="One stopped" x={128} y={136} anchor="start" />
      <DrawingLabel text="Airport" x={274} y={84} />
    </SkyScene>
  );
}
