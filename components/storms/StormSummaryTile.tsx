import {IconTile} from 'components/content/IconTile';
import type {ReactNode} from 'react';
import type {StormSummary} from 'utils/storms/stormSummaryText';

const TILE_PROPS = {
  unknown: {tone: 'neutral', icon: 'help'},
  none: {tone: 'smooth', icon: 'partly-sunny'},
  nearby: {tone: 'storm', icon: 'thunderstorm'},
} as const;

export function StormSummaryTile({status}: Pick<StormSummary, 'status'>): ReactNode {
  return <IconTile {...TILE_PROPS[status]} />;
}
