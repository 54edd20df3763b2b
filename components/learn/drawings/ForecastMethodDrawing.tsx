import {TopAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Circle, G, Rect} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {Intensity} from 'types/generated/api';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';

const CELL_SIZE = 24;
const COLUMN_XS = Array.from({length: 12}, (_, index) => 28 + index * CELL_SIZE);
const ROW_YS = [44, 68, 92, 116];

function getRouteY(x: number): number {
  return 66 + 50 * ((x - 160) / 132) ** 2;
}

function getIntensity(x: number, y: number): Intensity {
  const strength = computeGaussian(x, 208, 46) * computeGaussian(y, 62, 44);
  if (strength > 0.7) {
    return 'moderate';
  }
  return strength > 0.28 ? 'light' : 'smooth';
}

export function ForecastMethodDrawing(): ReactNode {
  const {cloud, hull, label} = useDrawingPalette();
  const {tones} = useTheme();
  return (
    <SkyScene sky="blue">
      {COLUMN_XS.flatMap(x =>
        ROW_YS.map(y => {
          const intensity = getIntensity(x, y);
          return (
            <Rect
              key={`${x} ${y}`}
              transform={formatTransform({x: x - 11, y: y - 11})}
              width={22}
              height={22}
              rx={5}
              fill={intensity === 'smooth' ? cloud : tones[intensity].fill}
              fillOpacity={intensity === 'smooth' ? 0.45 : 0.7}
            />
          );
        }),
      )}
      <FlowLine points={sampleCurve(28, 292, getRouteY)} color={label} width={1.4} />
      {COLUMN_XS.map(x => (
        <G key={x} fill={tones[getIntensity(x, getRouteY(x))].fill}>
          <Circle cx={x} cy={getRouteY(x)} r={4.4} stroke={hull} strokeWidth={1.6} />
          <Rect transform={formatTransform({x: x - 11, y: 152})} width={22} height={10} rx={5} />
        </G>
      ))}
      <TopAirliner x={100} y={76} scale={0.5} rotationDeg={-19} />
      <FlowLine
        points={[
          [160, 133],
          [160, 145],
        ]}
        color={label}
        width={1.4}
        hasArrow
      />
      <DrawingLabel text="The weather model" x={17} y={23} anchor="start" />
      <DrawingLabel text="Takeoff" x={17} y={181} anchor="start" />
      <DrawingLabel text="Your forecast" x={160} y={181} />
      <DrawingLabel text="Landing" x={303} y={181} anchor="end" />
    </SkyScene>
  );
}
