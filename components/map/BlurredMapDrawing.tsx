import {GradientEllipse} from 'components/map/GradientEllipse';
import {useMapPalette} from 'components/map/mapPalette';
import type {ReactNode} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {Forecast} from 'types/generated/api';
import {isBumpy} from 'utils/forecast/forecastPeriods';
import type {Point} from 'utils/geometry/outline';
import {formatCurvePath} from 'utils/geometry/svgPath';

// Centers and radii, as shares of the drawing's width and height.
const SEAS = [
  {x: -0.02, y: 0.7, radiusX: 0.24, radiusY: 1.1},
  {x: 1.02, y: 0.8, radiusX: 0.28, radiusY: 1},
  {x: 0.62, y: 1.1, radiusX: 0.32, radiusY: 0.5},
];
const CLOUDS = [
  {x: 0.64, y: 0.42, radiusX: 0.25, radiusY: 0.5},
  {x: 0.24, y: 0.1, radiusX: 0.2, radiusY: 0.3},
  {x: 0.34, y: 0.85, radiusX: 0.14, radiusY: 0.24},
];
/** Translucent strokes on top of each other look like one line out of focus. */
const ROUTE_STROKE_WIDTHS = [26, 23, 20, 18, 16, 14, 12, 10, 8, 6, 4];
const ARC_SHARES = Array.from({length: 21}, (_, index) => index / 20);
const MAX_STORM_COUNT = 8;

interface BlurredMapDrawingProps {
  forecast: Forecast;
  width: number;
  height: number;
}

/** A map out of focus. Its bumps and storms are those of the free forecast; the rest is invented. */
export function BlurredMapDrawing({forecast, width, height}: BlurredMapDrawingProps): ReactNode {
  const {tones, text, isDark} = useTheme();
  const palette = useMapPalette();
  const {distanceKm} = forecast;

  function locateOnArc(share: number, offsetY = 0): Point {
    return [width * (0.12 + 0.76 * share), height * (0.64 - share * (1 - share)) + offsetY];
  }

  function renderEllipses(ellipses: typeof SEAS, color: string, opacity: number): ReactNode {
    return ellipses.map(({x, y, radiusX, radiusY}) => (
      <GradientEllipse
        key={x}
        center={[x * width, y * height]}
        radii={[radiusX * width, radiusY * height]}
        color={color}
        opacity={opacity}
      />
    ));
  }

  const arcPath = formatCurvePath(ARC_SHARES.map(share => locateOnArc(share)));
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={palette.land} />
      {renderEllipses(SEAS, tones.light.fill, 0.3)}
      {renderEllipses(CLOUDS, 'white', isDark ? 0.16 : 0.9)}
      <G
        fill="none"
        stroke={tones.smooth.fill}
        strokeOpacity={0.07}
        strokeLinecap="round"
        strokeLinejoin="round">
        {ROUTE_STROKE_WIDTHS.map(strokeWidth => (
          <Path key={strokeWidth} d={arcPath} strokeWidth={strokeWidth} />
        ))}
      </G>
      {forecast.segments.filter(isBumpy).map(({fromKm, toKm, intensity}, index) => (
        <GradientEllipse
          key={index}
          center={locateOnArc((fromKm + toKm) / 2 / distanceKm)}
          radii={[22 + ((toKm - fromKm) / distanceKm) * (width / 2), 40]}
          color={tones[intensity].fill}
          opacity={intensity === 'light' ? 0.5 : 0.8}
        />
      ))}
      {forecast.storms?.slice(0, MAX_STORM_COUNT).map(({alongTrackKm, routeSide}, index) => (
        <GradientEllipse
          key={index}
          center={locateOnArc(alongTrackKm / distanceKm, routeSide === 'left' ? -26 : 26)}
          radii={[24, 24]}
          color={tones.storm.fill}
          opacity={0.75}
        />
      ))}
      {[0, 0.48, 1].map(share => (
        <GradientEllipse
          key={share}
          center={locateOnArc(share)}
          radii={[18, 18]}
          color={text}
          opacity={0.4}
        />
      ))}
    </Svg>
  );
}
