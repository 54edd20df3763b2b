import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform, type Placement} from 'components/learn/shapes/placement';
import type {ReactNode} from 'react';
import {G, Path, Rect} from 'react-native-svg';

const CLOUD_PATH =
  'M-20 10A8 8 0 0 1 -19 -6A13 13 0 0 1 5 -11A9.5 9.5 0 0 1 19 -4A7 7 0 0 1 20 10Z';
const SWIRL_PATH = 'M-22 7Q-12 5 -6 8T6 6.5A9 9 0 0 0 0 -9.5A6 6 0 0 0 -3 1.5';

export function Cloud({
  color,
  opacity,
  ...placement
}: Placement & {color?: string; opacity?: number}): ReactNode {
  const {cloud} = useDrawingPalette();
  return (
    <Path
      d={CLOUD_PATH}
      transform={formatTransform(placement)}
      fill={color ?? cloud}
      opacity={opacity}
    />
  );
}

/** Two translucent layers of cloud along the bottom of the canvas. */
export function CloudLayers(): ReactNode {
  const {cloud} = useDrawingPalette();
  return (
    <G fill={cloud}>
      <Path d="M0 176Q36 164 80 174T168 174T250 172T320 170V200H0Z" opacity={0.35} />
      <Path d="M0 188Q44 196 92 187T190 188T270 187T320 186V200H0Z" opacity={0.55} />
    </G>
  );
}

/** An eddy. Turbulent air has this shape and color in every drawing. */
export function Swirl({isClockwise, ...placement}: Placement & {isClockwise?: boolean}): ReactNode {
  const {warm} = useDrawingPalette();
  return (
    <Path
      d={SWIRL_PATH}
      transform={`${formatTransform(placement)} scale(1 ${isClockwise ? -1 : 1})`}
      stroke={warm}
      strokeWidth={2.2}
    />
  );
}

/** A runway from above, 90 units long. */
export function Runway(placement: Placement): ReactNode {
  const {rockShade, hull} = useDrawingPalette();
  return (
    <G transform={formatTransform(placement)}>
      <Rect transform="translate(-45 -7)" width={90} height={14} rx={3} fill={rockShade} />
      <Path d="M-27 0H30" stroke={hull} strokeWidth={1.2} strokeDasharray={[5, 5]} />
      <Path d="M-41 -3.5h7m-7 3.5h7m-7 3.5h7M34 -3.5h7m-7 3.5h7m-7 3.5h7" stroke={hull} />
    </G>
  );
}
