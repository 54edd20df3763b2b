import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

const FIRST_MARK_X = 112;
const TIMELINE_WIDTH = 186;
const CHECK_ROWS = [
  {label: 'Every flight', y: 142, markCount: 31, radius: 1.6},
  {label: 'Overnight', y: 161, markCount: 11, radius: 3.6},
  {label: 'Deep overhaul', y: 182, markCount: 3, radius: 7},
];

export function AircraftAgeDrawing(): ReactNode {
  const {rock, rockShade, cloud, sun, line} = useDrawingPalette();
  return (
    <SkyScene sky="green">
      <Path d="M40 122V62Q160 -24 280 62V122Z" fill={rock} />
      <Path d="M52 122V68Q160 -6 268 68V122Z" fill={rockShade} />
      <Path d="M34 65Q160 -26 286 65" stroke={cloud} strokeWidth={4} />
      {[132, 188].map(x => (
        <G key={x} transform={formatTransform({x, y: 42})} fill={sun}>
          <Path d="M-5 0L-34 80H34L5 0Z" opacity={0.13} />
          <Path d="M0 -9V-4" stroke={rock} strokeWidth={1.4} />
          <Path d="M-6 1A6 6 0 0 1 6 1Z" />
        </G>
      ))}
      <Path d="M16 123H304" stroke={rock} strokeWidth={3} />
      <SideAirliner x={166} y={96} scale={1.6} hasWheels />
      {CHECK_ROWS.map(({label, y, markCount, radius}) => (
        <G key={label}>
          <DrawingLabel text={label} x={16} y={y + 4} anchor="start" />
          <Path d={`M${FIRST_MARK_X} ${y}h${TIMELINE_WIDTH}`} stroke={line} opacity={0.25} />
          <Path
            d={`M${FIRST_MARK_X} ${y}h${TIMELINE_WIDTH + 1}`}
            stroke={line}
            strokeWidth={radius * 2}
            strokeDasharray={[0.1, TIMELINE_WIDTH / (markCount - 1) - 0.1]}
          />
        </G>
      ))}
    </SkyScene>
  );
}
