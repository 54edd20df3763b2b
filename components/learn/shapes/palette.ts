import {useTheme} from 'theme/useTheme';

const DAY_PALETTE = {
  skies: {
    blue: ['#8FBAF4', '#C3DAFA', '#E9F1FD'],
    warm: ['#9CC1F5', '#D3DFF5', '#FCE8CF'],
    dusk: ['#A3ACE6', '#C9CCF2', '#F1E3F0'],
    green: ['#A5D9DA', '#BDE5DE', '#DDF2E6'],
  },
  label: '#12213A',
  line: '#1B5FD1',
  air: '#FFFFFF',
  cloud: '#FFFFFF',
  warm: '#E58F1A',
  sun: '#FFD98A',
  storm: '#7C85CF',
  stormCore: '#48508F',
  land: '#7CCBB4',
  landShade: '#4FB09E',
  rock: '#7690C4',
  rockShade: '#5671AB',
  panel: '#1B3566',
  hull: '#FFFFFF',
  hullShade: '#D5E1F4',
  wing: '#7F9FD3',
  livery: '#1B5FD1',
};

type DrawingPalette = typeof DAY_PALETTE;
export type SkyName = keyof DrawingPalette['skies'];

const NIGHT_PALETTE: DrawingPalette = {
  skies: {
    blue: ['#12295A', '#1C3D7A', '#28508F'],
    warm: ['#142B5C', '#2B407C', '#5C5285'],
    dusk: ['#1B1F50', '#2C2F6C', '#453E7E'],
    green: ['#0F3348', '#134452', '#1A555B'],
  },
  label: '#EDF2FA',
  line: '#9CC3FF',
  air: '#8FB4EE',
  cloud: '#5573AE',
  warm: '#F6C374',
  sun: '#FFD98A',
  storm: '#6870BC',
  stormCore: '#B3BAF2',
  land: '#256C70',
  landShade: '#1A525C',
  rock: '#4A64A0',
  rockShade: '#32497F',
  panel: '#0C1B38',
  hull: '#EDF2FA',
  hullShade: '#BCCBE6',
  wing: '#8AA5D6',
  livery: '#4A8BF0',
};

export function useDrawingPalette(): DrawingPalette {
  return useTheme().isDark ? NIGHT_PALETTE : DAY_PALETTE;
}
