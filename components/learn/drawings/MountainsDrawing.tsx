import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';

const PEAK_X = 92;
const STREAMLINES = [
  {y: 78, height: 9},
  {y: 102, height: 16},
  {y: 128, height: 24},
];

/** The air is level upwind of the peak, and oscillates with decaying amplitude downwind. */
function getWaveLift(x: number): number {
  return x < PEAK_X
    ? computeGaussian(x, PEAK_X, 30)
    : computeGaussian(x, PEAK_X, 140) * (0.3 + 0.7 * Math.cos((x - PEAK_X) / 13));
}

export function MountainsDrawing(): ReactNode {
  const {line, rock, rockShade, hull, land, landShade} = useDrawingPalette();
  return (
    <SkyScene sky="warm">
      <Path d="M-10 190L34 142L62 166L128 168L146 150L190 190Z" fill={rock} opacity={0.5} />
      <Path d="M22 192L92 116L168 192Z" fill={rock} />
      <Path d="M92 116L168 192H108L96 164L102 146Z" fill={rockShade} />
      <Path d="M92 116L113 137L103 134L97 142L89 133L81 139L75 134.5Z" fill={hull} />
      <Path d="M0 184Q60 176 140 184T320 178V200H0Z" fill={land} />
      <Path d="M0 194Q90 184 180 193T320 190V200H0Z" fill={landShade} />
      {STREAMLINES.map(({y, height}) => (
        <FlowLine
          key={y}
          points={sampleCurve(14, 304, x => y - height * getWaveLift(x))}
          color={line}
          opacity={0.3 + height / 45}
          hasArrow
        />
      ))}
      <SideAirliner x={232} y={42} scale={0.84} />
      <DrawingLabel text="Wind" x={14} y={66} anchor="start" />
      <DrawingLabel text="Waves fade with distance" x={304} y={156} anchor="end" />
    </SkyScene>
  );
}
