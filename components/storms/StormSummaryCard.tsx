import type {ReactNode} from 'react';
import type {Forecast} from 'types/generated/api';

export function StormSummaryCard(_props: {forecast: Forecast; onPress: () => void}): ReactNode {
  return null;
}
