import {IconTile} from 'components/content/IconTile';
import {ListRow, type ListRowProps} from 'components/content/ListRow';
import {IntensityGlyph} from 'components/forecast/IntensityGlyph';
import type {ReactNode} from 'react';
import type {Intensity} from 'types/generated/api';

/** A list row that has the color and the glyph of `intensity` at every text size. */
export function IntensityRow({
  intensity,
  ...rowProps
}: ListRowProps & {intensity: Intensity}): ReactNode {
  return (
    <ListRow
      {...rowProps}
      isLeadingRequired
      leading={
        <IconTile tone={intensity}>
          <IntensityGlyph intensity={intensity} />
        </IconTile>
      }
    />
  );
}
