import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform, type Placement} from 'components/learn/shapes/placement';
import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';

export const SIDE_FUSELAGE_PATH =
  'M50 1.5C50 -.6 46.5 -2.2 43.5 -4C41 -5.5 37 -6 33 -6H-34L-49 -5' +
  'C-50.5 -4.8 -50.5 -2.8 -49 -2.3C-40 1 -32 6 -20 6H36C44 6 50 4 50 1.5Z';
export const SIDE_FIN_PATH = 'M-27 -5.5Q-31.5 -6.5 -34 -10L-43 -22Q-43.7 -23 -45 -23H-49L-45 -4.5Z';
const TOP_FUSELAGE_PATH =
  'M50 0C50 -2.5 43 -5.5 35 -5.5H-24Q-38 -5.5 -50 -1V1Q-38 5.5 -24 5.5H35C43 5.5 50 2.5 50 0Z';

/** An airliner from the side, 100 units long, centered on its origin and facing right. */
export function SideAirliner({
  hasWheels,
  ...placement
}: Placement & {hasWheels?: boolean}): ReactNode {
  const {hull, hullShade, wing, livery, panel} = useDrawingPalette();
  return (
    <G transform={formatTransform(placement)}>
      {hasWheels && (
        <G fill={hullShade} stroke={panel} strokeWidth={1.5}>
          <Path d="M36 5V13M-7 5V13" stroke={wing} strokeWidth={1.2} />
          <Circle cx={36} cy={13.7} r={1.5} />
          <Circle cx={-4.6} cy={13.5} r={1.7} />
          <Circle cx={-9.4} cy={13.5} r={1.7} />
        </G>
      )}
      <Path d={SIDE_FIN_PATH} fill={livery} />
      <Path d={SIDE_FUSELAGE_PATH} fill={hull} />
      <Path d="M-36.5 2.9Q-28 6 -20 6H36C42.5 6 47.5 4.7 49.3 2.9Z" fill={hullShade} />
      <Path d="M-27 -1.8H34" stroke={livery} strokeWidth={1.7} strokeDasharray={[0.1, 3.4]} />
      <Path d="M39.5 -3.3H43.6L46.4 -1.4H39.5Z" fill={panel} />
      <Path d="M-37 -1.5L-49 -8H-53L-46 -2.3Z" fill={wing} />
      <Path d="M14 4.4Q12 2.6 7 2L-15 -2.2L-19.5 -8H-21.5L-19 -1L-10 5Q4 6.4 14 4.4Z" fill={wing} />
      <Path d="M5 6.7L1 8.4L5 10.1Z" fill={panel} />
      <Path d="M4.5 6.2Q10 4.4 17 5.2V11.6Q10 12.4 4.5 10.6Z" fill={livery} />
      <Rect transform="translate(16.2 5.1)" width={1.9} height={6.6} rx={0.9} fill={hull} />
    </G>
  );
}

/** An airliner from above, 100 units long, centered on its origin and facing right. */
export function TopAirliner(placement: Placement): ReactNode {
  const {hull, wing, livery, panel} = useDrawingPalette();
  return (
    <G transform={formatTransform(placement)}>
      {[1, -1].map(side => (
        <G key={side} transform={`scale(1 ${side})`}>
          <Rect transform="translate(3 14.5)" width={15} height={7} rx={2.6} fill={livery} />
          <Path d="M16 4L-13 47Q-14.5 49 -20 50L-8 18L-8 4Z" fill={wing} />
          <Path d="M-35 3L-46 18H-51L-46 1Z" fill={wing} />
        </G>
      ))}
      <Path d={TOP_FUSELAGE_PATH} fill={hull} />
      <Path d="M41.5 -2.6Q44.5 0 41.5 2.6" stroke={panel} strokeWidth={1.6} />
      <Path d="M-31 0Q-42 -2 -52 0Q-42 2 -31 0Z" fill={livery} />
    </G>
  );
}
