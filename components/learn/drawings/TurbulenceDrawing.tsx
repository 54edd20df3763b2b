import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {CloudLayers, Swirl} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';

const STREAMLINE_YS = [46, 76, 134, 164];

export function TurbulenceDrawing(): ReactNode {
  const {air, line} = useDrawingPalette();
  return (
    <SkyScene sky="blue">
      <CloudLayers />
      {STREAMLINE_YS.map(y => (
        <FlowLine
          key={y}
          points={sampleCurve(
            16,
            304,
            x => y + 8 * computeGaussian(x, 140, 46) * Math.sin(x / 8 + 3),
          )}
          color={air}
        />
      ))}
      <Swirl x={116} y={61} scale={0.8} />
      <Swirl x={166} y={86} scale={0.95} />
      <Swirl x={122} y={120} scale={0.85} isClockwise />
      <Swirl x={168} y={142} scale={0.85} isClockwise />
      <FlowLine
        points={sampleCurve(
          16,
          200,
          x => 104 + 3.5 * computeGaussian(x, 140, 36) * Math.sin(x / 3.5),
        )}
        color={line}
        width={2.5}
      />
      <SideAirliner x={256} y={106} scale={0.96} />
      <DrawingLabel text="Even air" x={16} y={28} anchor="start" />
      <DrawingLabel text="A patch of swirls" x={140} y={28} />
      <DrawingLabel text="Even again" x={304} y={28} anchor="end" />
    </SkyScene>
  );
}
