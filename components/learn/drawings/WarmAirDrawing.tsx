import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {Cloud} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';

const THERMAL_XS = [58, 114, 226, 284];

function getClimbY(x: number): number {
  return 176 - 0.5 * (x - 12) + 4 * computeGaussian(x, 84, 46) * Math.sin(x / 2.6);
}

export function WarmAirDrawing(): ReactNode {
  const {sun, warm, line, land, landShade} = useDrawingPalette();
  const thermal = sampleCurve(0, 58, x => 3 * Math.sin(x / 5) * computeGaussian(x, 20, 24));
  return (
    <SkyScene sky="warm">
      <Circle cx={44} cy={42} r={29} fill={sun} opacity={0.25} />
      <Circle cx={44} cy={42} r={19} fill={sun} />
      <Path d="M0 180Q70 172 150 178T320 174V200H0Z" fill={land} />
      <Path d="M0 192Q90 184 180 192T320 188V200H0Z" fill={landShade} />
      {THERMAL_XS.map(x => (
        <G key={x}>
          <Ellipse cx={x} cy={184} rx={19} ry={2.5} fill={sun} />
          {[-7, 7].map(offsetX => (
            <G
              key={offsetX}
              transform={formatTransform({x: x + offsetX, y: 172, rotationDeg: -90})}>
              <FlowLine points={thermal} color={warm} width={1.6} hasArrow />
            </G>
          ))}
          <Cloud x={x} y={99} scale={0.8} />
        </G>
      ))}
      <FlowLine points={sampleCurve(12, 206, getClimbY)} color={line} width={2.8} />
      <SideAirliner x={252} y={60} scale={0.9} rotationDeg={-20} />
      <DrawingLabel text="Bumpy below" x={170} y={152} />
      <DrawingLabel text="Calmer above" x={148} y={56} />
    </SkyScene>
  );
}
