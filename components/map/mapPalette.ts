import type {Theme} from 'theme/colors';
import {useTheme} from 'theme/useTheme';
import type {AreaKind} from 'utils/map/mapWeather';
import {memoizeByIdentity} from 'utils/map/memoize';

const LIGHT_COLORS = {
  land: '#E6EAED',
  water: '#C9D8EA',
  coast: '#B3C4DA',
  border: '#BFC9D6',
  graticule: '#12213A0F',
  label: '#66768E',
  halo: '#FFFFFF',
  wind: '#55657E80',
  cloud: '#FFFFFF38',
  unknown: '#6B768A66',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  land: '#1B2A44',
  water: '#0B172C',
  coast: '#2B3E5E',
  border: '#3A4D6D',
  graticule: '#EDF2FA0D',
  label: '#8496B2',
  halo: '#0A1426',
  wind: '#9FB0C980',
  cloud: '#DCE7FA0F',
  unknown: '#7D879659',
};

/** Line widths in points, shared by both maps. */
export const LINE_WIDTHS = {route: 4, routeHalo: 8, stormHalo: 8, contour: 1, wind: 1.3, border: 1};

export type MapPalette = typeof LIGHT_COLORS &
  Record<AreaKind | 'stormHalo', string> & {
    contours: Record<'light' | 'moderate' | 'rough', string>;
  };

const getPalette = memoizeByIdentity(({isDark, tones}: Theme): MapPalette => ({
  ...(isDark ? DARK_COLORS : LIGHT_COLORS),
  light: `${tones.light.fill}47`,
  moderate: `${tones.moderate.fill}A6`,
  rough: `${tones.rough.fill}D9`,
  contours: {
    light: `${tones.light.fill}B3`,
    moderate: tones.moderate.fill,
    rough: tones.rough.fill,
  },
  storm: tones.storm.fill,
  stormHalo: `${tones.storm.fill}4D`,
}));

export function useMapPalette(): MapPalette {
  return getPalette(useTheme());
}

/** Turbulence has a fine contour, which tells light turbulence from water. A storm has a halo. */
export function getAreaStroke(palette: MapPalette, kind: AreaKind): {color: string; width: number} {
  switch (kind) {
    case 'cloud':
    case 'unknown':
      return {color: 'transparent', width: 0};
    case 'storm':
      return {color: palette.stormHalo, width: LINE_WIDTHS.stormHalo};
    default:
      return {color: palette.contours[kind], width: LINE_WIDTHS.contour};
  }
}
