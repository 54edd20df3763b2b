import {EmptyState} from 'components/content/EmptyState';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {StormDetail} from 'components/storms/StormDetail';
import {StormPager} from 'components/storms/StormPager';
import {useFlightDetail} from 'hooks/useFlightDetail';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import {explainMissingStorm} from 'utils/storms/stormDetailText';

export function StormDetailScreen({route, navigation}: RootScreenProps<'StormDetail'>): ReactNode {
  const {flightId, stormIndex} = route.params;
  const query = useFlightDetail(flightId);
  const detail = query.data;
  const storms = detail?.forecast?.storms ?? [];
  const storm = storms[stormIndex];
  const hasPager = storms.length > 1;

  if (!detail?.forecast || !storm) {
    const openForecast = (): void => navigation.popTo('FlightDetail', {flightId});
    return (
      <ScreenFrame>
        <TopBar title="Storm" />
        <ScrollPage>
          {detail ? (
            <EmptyState
              icon="cloudy-outline"
              {...explainMissingStorm(detail.forecast)}
              action={{label: 'See the forecast', onPress: openForecast}}
            />
          ) : (
            <RequestFallback query={query} />
          )}
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <TopBar title={hasPager ? `Storm ${stormIndex + 1} of ${storms.length}` : 'Storm'} />
      <ScrollPage key={stormIndex} hasBarBelow={hasPager}>
        <FreshnessNotice refreshedAtMs={detail.refreshedAtMs} error={query.error} />
        <StormDetail flight={detail.flight} forecast={detail.forecast} storm={storm} />
      </ScrollPage>
      {hasPager && (
        <StormPager
          storms={storms}
          stormIndex={stormIndex}
          onChange={index => navigation.setParams({stormIndex: index})}
        />
      )}
    </ScreenFrame>
  );
}
