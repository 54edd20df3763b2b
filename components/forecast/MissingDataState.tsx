import type {ButtonAction} from 'components/content/ActionButton';
import {EmptyState} from 'components/content/EmptyState';
import type {IconName} from 'components/core/Icon';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import type {TitledText} from 'types/text';
import type {MissingWeatherReason} from 'utils/arrival/arrivalText';

const BUILD_POLL_INTERVAL_MS = 5000;

interface MissingDataStateProps extends TitledText {
  flightId: string;
  reason: MissingWeatherReason;
}

/** The empty state of a forecast or of the arrival weather. It polls while `reason` is `building`. */
export function MissingDataState({
  flightId,
  reason,
  title,
  text,
}: MissingDataStateProps): ReactNode {
  const navigation = useRootNavigation();
  const {isFetching, refetch} = useFlightDetail(flightId, {
    refetchInterval: reason === 'building' && BUILD_POLL_INTERVAL_MS,
  });
  const retryAction = {label: 'Retry', isBusy: isFetching, onPress: () => void refetch()};
  const checkAction = {...retryAction, label: 'Check now'};
  const addAction = {label: 'Add another flight', onPress: () => navigation.navigate('AddFlight')};
  const explainAction = {
    label: 'How the forecast works',
    onPress: () => navigation.navigate('Article', {articleId: 'forecastMethod'}),
  };
  const propsByReason: Record<MissingWeatherReason, {icon?: IconName; action: ButtonAction}> = {
    cancelled: {icon: 'calendar-clear-outline', action: addAction},
    past: {icon: 'time-outline', action: addAction},
    notOpen: {icon: 'calendar-outline', action: explainAction},
    notDownloaded: {icon: 'cloud-download-outline', action: retryAction},
    building: {action: checkAction},
    unavailable: {icon: 'cloud-outline', action: retryAction},
    unknownAirport: {icon: 'git-branch-outline', action: checkAction},
  };
  return <EmptyState title={title} text={text} {...propsByReason[reason]} />;
}
