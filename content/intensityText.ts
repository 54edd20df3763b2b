import type {Intensity} from 'types/generated/api';

export const INTENSITY_LABELS: Record<Intensity, string> = {
  smooth: 'Smooth',
  light: 'Light',
  moderate: 'Moderate',
  rough: 'Rough',
};
