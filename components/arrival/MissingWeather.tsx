import type {ButtonAction} from 'components/content/ActionButton';
import {EmptyState} from 'components/content/EmptyState';
import type {IconName} from 'components/core/Icon';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {describeMissingWeather, type MissingWeatherReason} from 'utils/arrival/arrivalText';

const ICON_BY_REASON: Record<MissingWeatherReason, IconName> = {
  cancelled: 'calendar-clear-outline',
  unknownAirport: 'git-branch-outline',
  past: 'time-outline',
  notOpen: 'calendar-outline',
  building: 'hourglass-outline',
  unavailable: 'cloud-outline',
};

interface MissingWeatherProps {
  flight: FlightSummary;
  reason: MissingWeatherReason;
}

export function MissingWeather({flight, reason}: MissingWeatherProps): ReactNode {
  const navigation = useRootNavigation();
  const {isFetching, refetch} = useFlightDetail(flight.id);
  const refreshProps = {isBusy: isFetching, onPress: () => void refetch()};
  const actionByReason: Partial<Record<MissingWeatherReason, ButtonAction>> = {
    cancelled: {label: 'Add another flight', onPress: () => navigation.navigate('AddFlight')},
    building: {label: 'Check now', ...refreshProps},
    unknownAirport: {label: 'Check now', ...refreshProps},
    unavailable: {label: 'Retry', ...refreshProps},
  };
  return (
    <EmptyState
      {...describeMissingWeather(reason, flight)}
      icon={ICON_BY_REASON[reason]}
      action={actionByReason[reason]}
    />
  );
}
