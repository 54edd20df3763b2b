import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {FlightMenu} from 'components/flightDetail/FlightMenu';
import {FlightTabs} from 'components/screens/navigation/FlightTabs';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useFlightList} from 'hooks/useFlightList';
import {hasErrorCode} from 'network/errors';
import {type ReactNode, useState} from 'react';
import type {RootScreenProps} from 'routes';

export function FlightDetailScreen({
  route: {params},
  navigation,
}: RootScreenProps<'FlightDetail'>): ReactNode {
  const query = useFlightDetail(params.flightId);
  const listedFlight = useFlightList().data?.flights.find(({id}) => id === params.flightId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const flight = query.data?.flight ?? listedFlight;
  // A deletion from the menu can make a refresh fail just before the screen closes.
  const isDeletedElsewhere = hasErrorCode(query.error, 'notFound') && !isMenuOpen;

  if (!flight || isDeletedElsewhere) {
    return (
      <ScreenFrame>
        <TopBar title="Flight" />
        <ScrollPage>
          <RequestFallback query={query} />
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame key={flight.id} hasDarkTop>
      <FlightTabs
        flight={flight}
        query={query}
        params={params}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <FlightMenu
          flight={flight}
          onDeleted={() => navigation.popTo('Tabs')}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
