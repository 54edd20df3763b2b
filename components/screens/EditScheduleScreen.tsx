import {EditScheduleForm} from 'components/addFlight/EditScheduleForm';
import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {ERROR_TEXT} from 'content/errorText';
import {useFlightDetail} from 'hooks/useFlightDetail';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';

export function EditScheduleScreen({
  navigation,
  route,
}: RootScreenProps<'EditSchedule'>): ReactNode {
  const query = useFlightDetail(route.params.flightId);
  const flight = query.data?.flight;
  return (
    <ScreenFrame>
      <TopBar title="Edit times" />
      {flight && !flight.hasLiveStatus ? (
        <EditScheduleForm flight={flight} />
      ) : (
        <ScrollPage>
          {flight ? (
            <EmptyState
              icon="time-outline"
              title="These times update by themselves"
              text={ERROR_TEXT.scheduleNotEditable}
              action={{label: 'Done', onPress: () => navigation.goBack()}}
            />
          ) : (
            <RequestFallback query={query} />
          )}
        </ScrollPage>
      )}
    </ScreenFrame>
  );
}
