import {SideAirliner} from 'components/learn/shapes/airliners';
import {DrawingLabel} from 'components/learn/shapes/DrawingLabel';
import {FlowLine} from 'components/learn/shapes/FlowLine';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {Cloud, CloudLayers} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';
import {computeGaussian, sampleCurve} from 'utils/geometry/drawingCurves';
import {formatCurvePath} from 'utils/geometry/svgPath';

export function FallingFeelingDrawing(): ReactNode {
  const {line, stormCore} = useDrawingPalette();
  const perceivedPath = sampleCurve(16, 204, x => 66 + 88 * computeGaussian(x, 112, 36));
  return (
    <SkyScene sky="dusk">
      <CloudLayers />
      <Cloud x={274} y={126} scale={0.8} opacity={0.7} />
      <Cloud x={34} y={140} scale={0.55} opacity={0.6} />
      <Path d={formatCurvePath(perceivedPath)} fill={stormCore} opacity={0.1} />
      <FlowLine points={perceivedPath} color={stormCore} isDotted />
      <FlowLine
        points={sampleCurve(
          16,
          204,
          x => 66 + 4 * computeGaussian(x, 112, 16) * Math.cos((x - 112) / 4),
        )}
        color={line}
        width={3}
      />
      <SideAirliner x={258} y={68} scale={0.94} />
      <DrawingLabel text="What the plane does" x={112} y={36} targetY={62} />
      <DrawingLabel text="How it can feel" x={138} y={152} anchor="start" />
    </SkyScene>
  );
}
