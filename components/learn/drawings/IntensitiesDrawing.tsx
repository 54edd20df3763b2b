import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import {INTENSITY_LABELS} from 'content/intensityText';
import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {Intensity} from 'types/generated/api';
import {sampleCurve} from 'utils/geometry/drawingCurves';

interface CupProps {
  intensity: Intensity;
  x: number;
  /** The surface of the drink, from the left wall to the right wall. */
  surfacePath: string;
  waveHeight: number;
}

const CUP_PATH = 'M-26 -70L-19 -5Q-18.4 0 -13 0H13Q18.4 0 19 -5L26 -70Z';
const DRINK_BASE_PATH = 'L16 -7Q15.6 -3.5 12 -3.5H-12Q-15.6 -3.5 -16 -7Z';
const CUPS: CupProps[] = [
  {intensity: 'smooth', x: 49, waveHeight: 0, surfacePath: 'M-20 -44H20'},
  {intensity: 'light', x: 123, waveHeight: 1.6, surfacePath: 'M-20 -44q4 -3 8 0t8 0t8 0t8 0t8 0'},
  {intensity: 'moderate', x: 197, waveHeight: 4, surfacePath: 'M-21 -54C-8 -58 -2 -32 19.6 -40'},
  {
    intensity: 'rough',
    x: 271,
    waveHeight: 7.5,
    surfacePath: 'M-19.5 -39C-8 -20 8 -34 13 -56Q16 -70 22.8 -70',
  },
];

function Cup({intensity, x, surfacePath, waveHeight}: CupProps): ReactNode {
  const {hull} = useDrawingPalette();
  const {isDark, tones} = useTheme();
  return (
    <G transform={formatTransform({x, y: 150})}>
      <FlowLine
        points={sampleCurve(-19, 19, waveX => -108 + waveHeight * Math.sin(waveX / 2.02))}
        color={tones[intensity].text}
        width={2.5}
      />
      <Path
        d={CUP_PATH}
        fill={hull}
        fillOpacity={isDark ? 0.14 : 0.6}
        stroke={hull}
        strokeWidth={2}
      />
      <Path d={surfacePath + DRINK_BASE_PATH} fill={tones[intensity].fill} />
      <Path d="M-12.5 -26L-11 -11" stroke={hull} strokeWidth={2.2} opacity={0.5} />
      <DrawingLabel text={INTENSITY_LABELS[intensity]} x={0} y={31} />
    </G>
  );
}

export function IntensitiesDrawing(): ReactNode {
  const {rock} = useDrawingPalette();
  const {rough} = useTheme().tones;
  return (
    <SkyScene sky="warm">
      <Rect transform="translate(14 151)" width={292} height={9} rx={4.5} fill={rock} />
      {CUPS.map(cup => (
        <Cup key={cup.intensity} {...cup} />
      ))}
      <G fill={rough.fill}>
        <Circle cx={297} cy={71} r={3.6} />
        <Circle cx={305} cy={78} r={2.4} />
        <Circle cx={307} cy={88} r={1.7} />
      </G>
    </SkyScene>
  );
}
