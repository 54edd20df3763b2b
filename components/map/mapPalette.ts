import type {Theme} from 'theme/colors';
import {useTheme} from 'theme/useTheme';
import type {AreaKind} from 'utils/map/mapWeather';
import {memoizeByIdentity} from 'utils/map/memoize';

// Land and water are neutral, because blue water would look like light turbulence.
const LIGHT_COLORS = {
  land: '#E4E8E9',
  water: '#C5D1DE',
  coast: '#9FADBC',
  border: '#B0BAC6',
  graticule: '#12213A0A',
  label: '#55657E',
  halo: '#FFFFFF',
  wind: '#55657E66',
  cloud: '#FFFFFF30',
  unknown: '#6B768A66',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  land: '#222C3D',
  water: '#0B1321',
  coast: '#46556D',
  border: '#3D4A60',
  graticule: '#EDF2FA0A',
  label: '#9FB0C9',
  halo: '#0A1426',
  wind: '#9FB0C966',
  cloud: '#EDF2FA09',
  unknown: '#7D879659',
};

/** Line widths in points, shared by both maps. */
export const LINE_WIDTHS = {
  route: 4,
  routeHalo: 8,
  stormHalo: 8,
  contour: 1.6,
  wind: 1.2,
  border: 0.8,
};
const CONTOUR_DASH_LENGTHS = [1, 4];

export type MapPalette = typeof LIGHT_COLORS &
  Record<AreaKind | 'stormHalo', string> & {
    contours: Record<'light' | 'moderate' | 'rough', string>;
  };

const getPalette = memoizeByIdentity(({isDark, tones}: Theme): MapPalette => ({
  ...(isDark ? DARK_COLORS : LIGHT_COLORS),
  light: `${tones.light.fill}24`,
  moderate: `${tones.moderate.fill}61`,
  rough: `${tones.rough.fill}B3`,
  contours: {light: tones.light.fill, moderate: tones.moderate.fill, rough: tones.rough.fill},
  storm: tones.storm.fill,
  stormHalo: `${tones.storm.fill}4D`,
}));

export function useMapPalette(): MapPalette {
  return getPalette(useTheme());
}

interface AreaStroke {
  color: string;
  width: number;
  /** Dash and gap lengths in points. */
  dashLengths?: number[];
}

/** Turbulence has a dotted contour, unlike any coast. A storm has a halo. */
export function getAreaStroke(palette: MapPalette, kind: AreaKind): AreaStroke {
  switch (kind) {
    case 'cloud':
    case 'unknown':
      return {color: 'transparent', width: 0};
    case 'storm':
      return {color: palette.stormHalo, width: LINE_WIDTHS.stormHalo};
    default:
      return {
        color: palette.contours[kind],
        width: LINE_WIDTHS.contour,
        dashLengths: CONTOUR_DASH_LENGTHS,
      };
  }
}
