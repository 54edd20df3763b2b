import {ErrorMessage} from 'components/content/ErrorMessage';
import {IconTile} from 'components/content/IconTile';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {SwitchRow} from 'components/form/SwitchRow';
import {ExactAlarmNotice} from 'components/notifications/ExactAlarmNotice';
import {NotificationList} from 'components/notifications/NotificationList';
import {PermissionNotice} from 'components/notifications/PermissionNotice';
import {AppText} from 'components/text/AppText';
import {useNotificationRows} from 'hooks/useNotificationRows';
import {useSetFlightNotifications} from 'hooks/useSetFlightNotifications';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';
import type {FlightDetail} from 'types/generated/api';
import {formatFlightNumber, formatRouteCodes} from 'utils/flights/flightSummary';
import {joinWithDots} from 'utils/text';

interface NotificationEditorProps {
  detail: FlightDetail;
  onUpgrade: () => void;
}

export function NotificationEditor({detail, onUpgrade}: NotificationEditorProps): ReactNode {
  const {flight} = detail;
  const rows = useNotificationRows(detail);
  const choice = useSetFlightNotifications(flight);
  const isEnabled = choice.isPending ? choice.variables : flight.notifyEnabled;
  return (
    <>
      <PermissionNotice />
      <RowCard>
        <SwitchRow
          title="Notify me"
          subtitle={joinWithDots(formatFlightNumber(flight), formatRouteCodes(flight))}
          leading={<IconTile icon={isEnabled ? 'notifications' : 'notifications-off'} />}
          value={isEnabled}
          isDisabled={choice.isPending}
          onChange={isRequested => choice.mutate(isRequested)}
        />
      </RowCard>
      {choice.error && <ErrorMessage text={getErrorText(choice.error)} />}
      {flight.notifyEnabled && <ExactAlarmNotice />}
      <SectionHeading title={isEnabled ? 'What we’ll send' : 'What we’d send'} />
      <NotificationList rows={rows} hasTimes onUpgrade={onUpgrade} />
      <AppText variant="caption" color="secondary" align="center">
        Times are local to each airport, and move with the flight.
      </AppText>
    </>
  );
}
