import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {FlightReplay} from 'components/globe/FlightReplay';
import {useFlightList} from 'hooks/useFlightList';
import {useIsPro} from 'hooks/useIsPro';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import {DARK_THEME} from 'theme/colors';
import {FixedTheme} from 'theme/useTheme';

export function ReplayScreen({navigation, route}: RootScreenProps<'Replay'>): ReactNode {
  const query = useFlightList();
  const isPro = useIsPro();
  const flight = query.data?.flights.find(({id}) => id === route.params.flightId);

  const fallback = query.data ? (
    <EmptyState
      icon="earth-outline"
      title="This flight isn’t in your logbook"
      text="It may have been deleted, here or on another phone."
      action={{
        label: 'See your logbook',
        onPress: () => navigation.popTo('Tabs', {screen: 'Logbook'}),
      }}
    />
  ) : (
    <RequestFallback query={query} />
  );

  return (
    <FixedTheme value={DARK_THEME}>
      <ScreenFrame>
        {flight ? (
          <FlightReplay
            key={flight.id}
            flight={flight}
            isPro={isPro}
            onUpgrade={() => navigation.navigate('Paywall')}
          />
        ) : (
          <>
            <TopBar title="Replay" />
            <ScrollPage>{fallback}</ScrollPage>
          </>
        )}
      </ScreenFrame>
    </FixedTheme>
  );
}
