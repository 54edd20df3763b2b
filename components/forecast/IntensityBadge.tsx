import {ToneChip} from 'components/content/ToneChip';
import {IntensityGlyph} from 'components/forecast/IntensityGlyph';
import {INTENSITY_LABELS} from 'content/intensityText';
import type {ReactNode} from 'react';
import type {Intensity} from 'types/generated/api';

/** An intensity as a word, a color and a glyph together. Null is unknown, never smooth. */
export function IntensityBadge({intensity}: {intensity: Intensity | null}): ReactNode {
  if (intensity === null) {
    return <ToneChip label="No forecast" tone="neutral" />;
  }
  return (
    <ToneChip
      label={INTENSITY_LABELS[intensity]}
      tone={intensity}
      leading={<IntensityGlyph intensity={intensity} />}
    />
  );
}
