import {DARK_THEME, type Theme} from 'theme/colors';

export const BREATHING_COLORS = {
  orbHighlight: '#A8F0E0',
  orbShade: '#3FAEB5',
  accent: '#8BE5D2',
  glow: '#17505E',
  ringTrack: '#FFFFFF1F',
  control: '#FFFFFF1C',
} as const;

/** The dark theme with the circle's green as its primary tone, whatever the system theme is. */
export const BREATHING_THEME: Theme = {
  ...DARK_THEME,
  secondaryText: '#B4C4D8',
  tones: {
    ...DARK_THEME.tones,
    primary: {
      text: BREATHING_COLORS.accent,
      tint: BREATHING_COLORS.control,
      fill: BREATHING_COLORS.accent,
    },
  },
};
