import type {Units} from 'types/generated/api';

export interface Variant {
  name: string;
  viewport: {width: number; height: number};
  colorScheme: 'light' | 'dark';
  fontScale: number;
  units: Units;
}

const LIGHT_VARIANT: Variant = {
  name: 'light',
  viewport: {width: 390, height: 844},
  colorScheme: 'light',
  fontScale: 1,
  units: 'metric',
};

export const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  {...LIGHT_VARIANT, name: 'dark', colorScheme: 'dark'},
  {...LIGHT_VARIANT, name: 'narrow', viewport: {width: 320, height: 640}, units: 'imperial'},
  {...LIGHT_VARIANT, name: 'large-text', fontScale: 2},
];
