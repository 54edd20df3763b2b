import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform, type Placement} from 'components/learn/shapes/placement';
import {Cloud, CloudLayers} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';

const SOUND_PATH = 'M4 -4A6 6 0 0 1 4 4M8 -7.5A11 11 0 0 1 8 7.5M12 -11A16 16 0 0 1 12 11';
const SOUND_SOURCES: Placement[] = [
  {x: 208, y: 80, rotationDeg: -90},
  {x: 118, y: 106, rotationDeg: 125},
  {x: 186, y: 122, rotationDeg: 90},
  {x: 250, y: 132, rotationDeg: 90},
];

export function SoundsDrawing(): ReactNode {
  const {warm} = useDrawingPalette();
  return (
    <SkyScene sky="blue">
      <CloudLayers />
      <Cloud x={116} y={34} scale={0.6} opacity={0.6} />
      <Cloud x={288} y={52} scale={0.7} opacity={0.6} />
      <SideAirliner x={162} y={94} scale={2.45} hasWheels />
      {SOUND_SOURCES.map(source => (
        <Path
          key={source.x}
          d={SOUND_PATH}
          transform={formatTransform(source)}
          stroke={warm}
          strokeWidth={2}
        />
      ))}
      <DrawingLabel text="Cabin chimes" x={208} y={55} />
      <DrawingLabel text="Flaps whir" x={88} y={138} />
      <DrawingLabel text="Engines hum" x={176} y={155} />
      <DrawingLabel text="Wheels thud" x={256} y={165} />
    </SkyScene>
  );
}
