import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {Swirl} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {sampleCurve} from 'utils/geometry/drawingCurves';

const HALF_WIDTH = 33;
const FAST_ARROWS = [
  {startX: 14, endX: 104, offsetY: -17},
  {startX: 6, endX: 92, offsetY: 0},
  {startX: 24, endX: 116, offsetY: 17},
  {startX: 206, endX: 296, offsetY: -17},
  {startX: 214, endX: 304, offsetY: 17},
];

function getCenterY(x: number): number {
  return 102 - 13 * Math.sin((x - 160) / 70);
}

export function JetStreamsDrawing(): ReactNode {
  const {air, line} = useDrawingPalette();
  const centerLine = sampleCurve(-10, 330, getCenterY);
  return (
    <SkyScene sky="blue">
      <FlowLine points={centerLine} color={line} width={HALF_WIDTH * 2} opacity={0.16} />
      <FlowLine points={centerLine} color={line} width={HALF_WIDTH * 1.5} opacity={0.12} />
      {FAST_ARROWS.map(({startX, endX, offsetY}) => (
        <FlowLine
          key={startX}
          points={sampleCurve(startX, endX, x => getCenterY(x) + offsetY)}
          color={air}
          hasArrow
        />
      ))}
      {[44, 124, 204, 284].map(x => (
        <Swirl key={x} x={x} y={getCenterY(x) - HALF_WIDTH - 8} scale={0.75} />
      ))}
      {[76, 156, 236].map(x => (
        <Swirl key={x} x={x} y={getCenterY(x) + HALF_WIDTH + 8} scale={0.75} isClockwise />
      ))}
      <SideAirliner x={160} y={104} scale={0.92} rotationDeg={-4} />
      <DrawingLabel text="Slower air" x={16} y={28} anchor="start" />
      <DrawingLabel text="Jet stream" x={262} y={93} />
      <DrawingLabel text="Ripples at the edges" x={236} y={176} targetY={144} />
    </SkyScene>
  );
}
