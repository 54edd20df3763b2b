import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {SegmentedControl} from 'components/content/SegmentedControl';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import type {RootStackParams} from 'routes';

interface FlightTabControlProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  /** Each navigation to the screen makes a new object, so a repeated `tab` is followed too. */
  params: RootStackParams['FlightDetail'];
}

export function FlightTabControl({state, navigation, params}: FlightTabControlProps): ReactNode {
  const selectedTab = state.routeNames[state.index] ?? '';

  const selectRequestedTab = useEffectEvent((tab: string | undefined) => {
    if (tab && tab !== selectedTab && state.routeNames.includes(tab)) {
      navigation.navigate(tab);
    }
  });
  useEffect(() => selectRequestedTab(params.tab), [params]);

  return (
    <SegmentedControl
      label="Flight details"
      optionRole="tab"
      options={state.routeNames.map(name => ({value: name, label: name}))}
      value={selectedTab}
      onChange={tab => navigation.navigate(tab)}
    />
  );
}
