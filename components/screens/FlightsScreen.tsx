import {SessionNotice} from 'components/account/SessionNotice';
import {EmptyState} from 'components/content/EmptyState';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {RequestFallback} from 'components/content/RequestFallback';
import {IconControl} from 'components/core/IconControl';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {FlightList} from 'components/flights/FlightList';
import {PermissionNotice} from 'components/notifications/PermissionNotice';
import {useFlightList} from 'hooks/useFlightList';
import {useHasNotifyingFlight} from 'hooks/useHasNotifyingFlight';
import {useNow} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {isFlightListed} from 'utils/flights/flightSummary';

export function FlightsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const nowMs = useNow();
  const query = useFlightList();
  const hasNotifyingFlight = useHasNotifyingFlight();
  const list = query.data;
  const flights = (list?.flights ?? [])
    .filter(flight => isFlightListed(flight, nowMs))
    .sort((first, second) => Date.parse(first.departureAt) - Date.parse(second.departureAt));
  const isEmpty = list !== undefined && flights.length === 0;
  const addAction = {label: 'Add flight', onPress: () => navigation.navigate('AddFlight')};

  return (
    <ScreenFrame>
      <TabTitleBar
        title="Flights"
        action={!isEmpty && <IconControl icon="add" isFilled {...addAction} />}
      />
      <FlightList
        flights={flights}
        nowMs={nowMs}
        onOpenFlight={flightId => navigation.navigate('FlightDetail', {flightId})}
        notices={
          <>
            {list && <FreshnessNotice refreshedAtMs={list.refreshedAtMs} error={query.error} />}
            <SessionNotice />
            {hasNotifyingFlight && <PermissionNotice />}
          </>
        }
        emptyContent={
          list ? (
            <EmptyState
              title={list.flights.length === 0 ? 'Add your first flight' : 'Add your next flight'}
              text="See where it may be bumpy, for how long and why, before you board."
              action={addAction}
            />
          ) : (
            <RequestFallback query={query} />
          )
        }
      />
    </ScreenFrame>
  );
}
