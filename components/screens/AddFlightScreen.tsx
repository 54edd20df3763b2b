import {LegSearchForm} from 'components/addFlight/LegSearchForm';
import {ManualFlightForm} from 'components/addFlight/ManualFlightForm';
import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {useCapabilities} from 'hooks/useCapabilities';
import {ConnectionError} from 'network/errors';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import type {FlightFormValues} from 'utils/addFlight/flightForms';

export function AddFlightScreen({navigation}: RootScreenProps<'AddFlight'>): ReactNode {
  const query = useCapabilities();
  const hasFlightSearch = query.data?.hasFlightSearch;

  function openManualEntry({flightNumber, date, origin, destination}: FlightFormValues): void {
    navigation.navigate('ManualFlight', {
      flightNumber,
      date,
      origin: origin?.icao,
      destination: destination?.icao,
    });
  }

  return (
    <ScreenFrame>
      <TopBar title="Add flight" />
      {hasFlightSearch === true && <LegSearchForm onEnterManually={openManualEntry} />}
      {hasFlightSearch === false && <ManualFlightForm />}
      {!query.data && (
        <ScrollPage>
          {query.error instanceof ConnectionError ? (
            <EmptyState
              icon="cloud-offline-outline"
              title="You're offline"
              text="Adding a flight needs a connection. Breathing and Learn work without one."
              action={{label: 'Retry', onPress: () => void query.refetch()}}
            />
          ) : (
            <RequestFallback query={query} />
          )}
        </ScrollPage>
      )}
    </ScreenFrame>
  );
}
