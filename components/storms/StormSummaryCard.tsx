import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {StormSummaryTile} from 'components/storms/StormSummaryTile';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import type {Forecast} from 'types/generated/api';
import {summarizeStorms} from 'utils/storms/stormSummaryText';

interface StormSummaryCardProps {
  forecast: Forecast;
  onPress: () => void;
}

export function StormSummaryCard({forecast, onPress}: StormSummaryCardProps): ReactNode {
  const {status, title, text} = summarizeStorms(forecast, useUnits());
  return (
    <RowCard>
      <ListRow
        title={title}
        subtitle={text}
        leading={<StormSummaryTile status={status} />}
        onPress={onPress}
      />
    </RowCard>
  );
}
