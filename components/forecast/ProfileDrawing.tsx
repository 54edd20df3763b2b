import {PlaneShape} from 'components/core/PlaneShape';
import {type ReactNode, useId, useMemo} from 'react';
import Svg, {Defs, Line, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {Forecast} from 'types/generated/api';
import {INTENSITIES} from 'utils/forecast/forecastPeriods';
import {clampCenter} from 'utils/forecast/profileLabels';
import {
  buildProfileShapes,
  computePitchDeg,
  convertMinuteToX,
  CRUISE_Y,
  findPointAtX,
  GROUND_Y,
  type Point,
} from 'utils/forecast/profileShapes';

const HEIGHT = GROUND_Y + 4;
const PLANE_SIZE = 24;
/** In drawing order, so that a short strong patch is never covered by its neighbors. */
const LAYER_TONES = ['neutral', ...INTENSITIES] as const;

/** Draws the plane on `line` at `x`, and dims the part that is behind it. */
function PlaneMarker({line, x, width}: {line: Point[]; x: number; width: number}): ReactNode {
  const theme = useTheme();
  return (
    <>
      <Rect width={x} height={HEIGHT} fill={theme.surface} opacity={0.6} />
      <PlaneShape
        x={clampCenter(x, PLANE_SIZE, width)}
        y={Math.min(findPointAtX(line, x).y, HEIGHT - PLANE_SIZE / 2)}
        size={PLANE_SIZE}
        rotationDeg={-computePitchDeg(line, x)}
        color={theme.text}
        haloColor={theme.surface}
      />
    </>
  );
}

interface ProfileDrawingProps {
  forecast: Forecast;
  width: number;
  elapsedMinutes?: number;
}

export function ProfileDrawing({forecast, width, elapsedMinutes}: ProfileDrawingProps): ReactNode {
  const {tones, border} = useTheme();
  const gradientId = useId();
  const {altitudeLine, sections, terrainPath} = useMemo(
    () => buildProfileShapes(forecast, width),
    [forecast, width],
  );
  const layers = LAYER_TONES.map(tone => {
    const layerSections = sections.filter(({intensity}) => (intensity ?? 'neutral') === tone);
    return {
      tone,
      color: tones[tone].fill,
      areaOpacity: tone === 'smooth' || tone === 'neutral' ? 0.18 : 0.42,
      linePath: layerSections.map(section => section.linePath).join(''),
      areaPath: layerSections.map(section => section.areaPath).join(''),
    };
  }).filter(layer => layer.linePath !== '');

  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        {layers.map(({tone, color, areaOpacity}) => (
          <LinearGradient
            key={tone}
            id={gradientId + tone}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={CRUISE_Y}
            x2={0}
            y2={GROUND_Y}>
            <Stop offset={0} stopColor={color} stopOpacity={areaOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0.03} />
          </LinearGradient>
        ))}
      </Defs>
      {layers.map(({tone, areaPath}) => (
        <Path key={tone} d={areaPath} fill={`url(#${gradientId}${tone})`} />
      ))}
      <Path d={terrainPath} fill={tones.neutral.fill} opacity={0.55} />
      <Line x1={0} y1={GROUND_Y} x2={width} y2={GROUND_Y} stroke={border} />
      {layers.map(({tone, color, linePath}) => (
        <Path
          key={tone}
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2.75}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={tone === 'neutral' ? '1 6' : undefined}
        />
      ))}
      {elapsedMinutes !== undefined && (
        <PlaneMarker
          width={width}
          line={altitudeLine}
          x={convertMinuteToX(elapsedMinutes, forecast, width)}
        />
      )}
    </Svg>
  );
}
