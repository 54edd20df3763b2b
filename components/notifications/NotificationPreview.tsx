import {ActionButton} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {ToneChip} from 'components/content/ToneChip';
import {ActionFooter} from 'components/core/ActionFooter';
import {Icon} from 'components/core/Icon';
import {ScrollPage} from 'components/core/ScrollPage';
import {ExactAlarmNotice} from 'components/notifications/ExactAlarmNotice';
import {NotificationList} from 'components/notifications/NotificationList';
import {PermissionNotice} from 'components/notifications/PermissionNotice';
import {AppText} from 'components/text/AppText';
import {useNotificationRows} from 'hooks/useNotificationRows';
import {useSetFlightNotifications} from 'hooks/useSetFlightNotifications';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP} from 'theme/metrics';
import type {FlightDetail} from 'types/generated/api';
import {formatFlightNumber} from 'utils/flights/flightSummary';
import {summarizeUpcomingRows} from 'utils/notifications/notificationRows';

interface NotificationPreviewProps {
  detail: FlightDetail;
  onDone: () => void;
}

export function NotificationPreview({detail, onDone}: NotificationPreviewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const rows = useNotificationRows(detail);
  const summary = summarizeUpcomingRows(rows);
  const choice = useSetFlightNotifications(detail.flight);
  const needsSystemSetting = choice.data?.needsSystemSetting ?? false;

  // The screen stays open to link to a system setting, for which the OS shows no prompt.
  function saveChoice(isRequested: boolean): void {
    choice.mutate(isRequested, {
      onSuccess(result) {
        if (!result.needsSystemSetting) {
          onDone();
        }
      },
    });
  }

  return (
    <>
      <ScrollPage style={{marginTop: insets.top}} contentContainerStyle={styles.page}>
        <View style={styles.header}>
          <ToneChip
            label={`${formatFlightNumber(detail.flight) ?? 'Flight'} added`}
            tone="smooth"
            leading={<Icon name="checkmark-circle" size={16} color="smooth" />}
          />
          <AppText role="heading" variant="display">
            {summary ? 'Here’s what we’d\nsend you' : 'Nothing to send'}
          </AppText>
          <AppText color="secondary">
            {summary ?? 'You won’t get any messages for this flight.'}
          </AppText>
        </View>
        <NotificationList rows={rows} />
      </ScrollPage>
      <ActionFooter>
        {needsSystemSetting && <PermissionNotice />}
        {needsSystemSetting && <ExactAlarmNotice />}
        {choice.error && <ErrorMessage text={getErrorText(choice.error)} />}
        {summary && !needsSystemSetting ? (
          <>
            <ActionButton
              label="Allow"
              isBusy={choice.isPending && choice.variables}
              onPress={() => saveChoice(true)}
            />
            <ActionButton
              label="Not now"
              emphasis="plain"
              isDisabled={choice.isPending}
              onPress={() => saveChoice(false)}
            />
          </>
        ) : (
          <ActionButton label="Continue" onPress={onDone} />
        )}
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  page: {paddingTop: 28, paddingBottom: CARD_GAP},
  header: {alignItems: 'flex-start', gap: 10, paddingBottom: 4},
});
