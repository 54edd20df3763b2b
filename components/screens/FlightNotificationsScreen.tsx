import {RequestFallback} from 'components/content/RequestFallback';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {NotificationEditor} from 'components/notifications/NotificationEditor';
import {useFlightDetail} from 'hooks/useFlightDetail';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';

export function FlightNotificationsScreen({
  navigation,
  route,
}: RootScreenProps<'FlightNotifications'>): ReactNode {
  const query = useFlightDetail(route.params.flightId);
  return (
    <ScreenFrame>
      <TopBar title="Notifications" />
      <ScrollPage>
        {query.data ? (
          <NotificationEditor
            detail={query.data}
            onUpgrade={() => navigation.navigate('Paywall')}
          />
        ) : (
          <RequestFallback query={query} />
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
