import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {NotificationPreview} from 'components/notifications/NotificationPreview';
import {useFlightDetail} from 'hooks/useFlightDetail';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';

export function NotificationPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'NotificationPreview'>): ReactNode {
  const {flightId} = route.params;
  const query = useFlightDetail(flightId);
  return (
    <ScreenFrame>
      {query.data ? (
        <NotificationPreview
          detail={query.data}
          onDone={() => navigation.replace('FlightDetail', {flightId})}
        />
      ) : (
        <>
          <TopBar title="Notifications" />
          <ScrollPage>
            <RequestFallback query={query} />
          </ScrollPage>
        </>
      )}
    </ScreenFrame>
  );
}
