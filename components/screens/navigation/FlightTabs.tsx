import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {UseQueryResult} from '@tanstack/react-query';
import {AircraftTab} from 'components/aircraft/AircraftTab';
import {ArrivalTab} from 'components/arrival/ArrivalTab';
import {FlightHeader} from 'components/flightDetail/FlightHeader';
import {FlightTabControl} from 'components/flightDetail/FlightTabControl';
import {FlightTabPage} from 'components/flightDetail/FlightTabPage';
import {TurbulenceTab} from 'components/flightDetail/TurbulenceTab';
import {StatusTab} from 'components/status/StatusTab';
import {useCollapsingHeader} from 'hooks/useCollapsingHeader';
import {useHasInFlightView} from 'hooks/useHasInFlightView';
import type {CachedFlightDetail} from 'network/flightCache';
import type {ReactNode} from 'react';
import type {FlightTabParams, RootStackParams} from 'routes';
import type {FlightSummary} from 'types/generated/api';

const Tabs = createBottomTabNavigator<FlightTabParams>();

const COMPACT_TABS = [
  {name: 'Status', Content: StatusTab},
  {name: 'Aircraft', Content: AircraftTab},
  {name: 'Arrival', Content: ArrivalTab},
] as const;

interface FlightTabsProps {
  flight: FlightSummary;
  query: UseQueryResult<CachedFlightDetail>;
  params: RootStackParams['FlightDetail'];
  onOpenMenu: () => void;
}

export function FlightTabs({flight, query, params, onOpenMenu}: FlightTabsProps): ReactNode {
  const header = useCollapsingHeader();
  const isInFlight = useHasInFlightView(flight);
  // A link can hold any text as `tab`, and the navigator throws on an unknown name.
  const initialTab = COMPACT_TABS.find(({name}) => name === params.tab)?.name ?? 'Turbulence';

  function renderHeader({state, navigation}: BottomTabBarProps): ReactNode {
    const isCompact = isInFlight || state.routeNames[state.index] !== 'Turbulence';
    return (
      <FlightHeader flight={flight} header={header} isCompact={isCompact} onOpenMenu={onOpenMenu}>
        <FlightTabControl state={state} navigation={navigation} params={params} />
      </FlightHeader>
    );
  }

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderHeader}
      screenOptions={{headerShown: false, tabBarPosition: 'top'}}>
      <Tabs.Screen name="Turbulence">
        {() => <TurbulenceTab query={query} header={header} isInFlight={isInFlight} />}
      </Tabs.Screen>
      {COMPACT_TABS.map(({name, Content}) => (
        <Tabs.Screen key={name} name={name}>
          {() => (
            <FlightTabPage query={query}>{detail => <Content detail={detail} />}</FlightTabPage>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
