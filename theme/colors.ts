/** A text color and the tint behind it, with a contrast of at least 4.5, and a chart fill. */
export interface ToneColors {
  text: string;
  tint: string;
  fill: string;
}

export type Tone =
  'primary' | 'neutral' | 'smooth' | 'light' | 'moderate' | 'rough' | 'storm' | 'destructive';

export interface Theme {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  placeholderText: string;
  /** Text on a `primary` or `destructive` fill. */
  onFill: string;
  backdrop: string;
  cardShadow: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#F3F6FB',
  surface: '#FFFFFF',
  border: '#E3E9F2',
  text: '#12213A',
  secondaryText: '#55657E',
  placeholderText: '#69778E',
  onFill: '#FFFFFF',
  backdrop: '#0A142680',
  cardShadow: '0 2px 10px #12213A0F',
  tones: {
    primary: {text: '#1B5FD1', tint: '#E4EDFC', fill: '#1B5FD1'},
    neutral: {text: '#55657E', tint: '#EEF2F8', fill: '#B7C2D4'},
    smooth: {text: '#0B7568', tint: '#DDF4EF', fill: '#35B5A2'},
    light: {text: '#2360BC', tint: '#E2EDFD', fill: '#5B9BF0'},
    moderate: {text: '#8F5405', tint: '#FDF0D8', fill: '#F0A93F'},
    rough: {text: '#7A3FB0', tint: '#F1E7FB', fill: '#A874DB'},
    storm: {text: '#48508F', tint: '#E9EBF8', fill: '#7C85CF'},
    destructive: {text: '#B9282F', tint: '#FCE9EA', fill: '#B9282F'},
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#0A1426',
  surface: '#15233C',
  border: '#263754',
  text: '#EDF2FA',
  secondaryText: '#9FB0C9',
  placeholderText: '#7C8DA8',
  onFill: '#0A1426',
  backdrop: '#000000A6',
  cardShadow: '0 0 0 #00000000',
  tones: {
    primary: {text: '#7FB0FF', tint: '#1B3258', fill: '#7FB0FF'},
    neutral: {text: '#9FB0C9', tint: '#1F304D', fill: '#4A5D7E'},
    smooth: {text: '#63D6C3', tint: '#123B3E', fill: '#35B5A2'},
    light: {text: '#8FBBFA', tint: '#19335B', fill: '#5B9BF0'},
    moderate: {text: '#F6C374', tint: '#3E3220', fill: '#F0A93F'},
    rough: {text: '#CBA6F0', tint: '#33264F', fill: '#A874DB'},
    storm: {text: '#B3BAF2', tint: '#262E57', fill: '#7C85CF'},
    destructive: {text: '#FF9B9F', tint: '#43222D', fill: '#FF9B9F'},
  },
};

/** The blue header, which is the same in both themes. */
export const HEADER_COLORS = {
  gradient: ['#0D2148', '#1F4A94', '#3566B4'],
  text: '#FFFFFF',
  secondaryText: '#DCE7FA',
  control: '#FFFFFF24',
} as const;

/** The theme of components drawn on the blue header. */
export const HEADER_THEME: Theme = {
  ...DARK_THEME,
  text: HEADER_COLORS.text,
  secondaryText: HEADER_COLORS.secondaryText,
  tones: {
    ...DARK_THEME.tones,
    primary: {text: HEADER_COLORS.text, tint: HEADER_COLORS.control, fill: HEADER_COLORS.text},
  },
};
