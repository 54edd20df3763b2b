import {getAreaStroke, LINE_WIDTHS, useMapPalette} from 'components/map/mapPalette';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import {formatRingPath, type Point} from 'utils/geometry/outline';
import {listCoverageCorners, type MapWeather, type WeatherArea} from 'utils/map/mapWeather';
import {memoizeByIdentity} from 'utils/map/memoize';

/** The mask outside the coverage, as a multiple of its size. No screen reaches beyond it. */
const MASK_SCALE = 4;

const getAreaPath = memoizeByIdentity(({outline, holes}: WeatherArea) =>
  [outline, ...holes].map(formatRingPath).join(''),
);
const getArrowsPath = memoizeByIdentity((arrows: Point[][]) => arrows.map(formatRingPath).join(''));

interface WeatherDrawingProps {
  weather: MapWeather;
  pointsPerKm: number;
}

/** The weather layers, in along-track and cross-track kilometers. */
export function WeatherDrawing({weather, pointsPerKm}: WeatherDrawingProps): ReactNode {
  const palette = useMapPalette();
  const {coverage} = weather;
  const maskKm = coverage.halfAlongKm * MASK_SCALE;
  const mask = {...coverage, halfAlongKm: maskKm, halfCrossKm: maskKm};
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {weather.areas.map((area, index) => {
        const {color, width, dashLengths} = getAreaStroke(palette, area.kind);
        return (
          <Path
            key={`${area.kind}${index}`}
            d={getAreaPath(area)}
            fill={palette[area.kind]}
            fillRule="evenodd"
            stroke={color}
            strokeWidth={width / pointsPerKm}
            strokeDasharray={dashLengths?.map(length => length / pointsPerKm)}
          />
        );
      })}
      <Path
        d={getArrowsPath(weather.windArrows)}
        fill="none"
        stroke={palette.wind}
        strokeWidth={LINE_WIDTHS.wind / pointsPerKm}
      />
      <Path
        d={[mask, coverage].map(listCoverageCorners).map(formatRingPath).join('')}
        fill={palette.unknown}
        fillRule="evenodd"
      />
    </G>
  );
}
