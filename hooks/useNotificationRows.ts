import {useIsPro} from 'hooks/useIsPro';
import {useNow} from 'hooks/useNow';
import {useNotificationStore} from 'stores/notificationStore';
import {useSettingsStore} from 'stores/settingsStore';
import type {FlightDetail} from 'types/generated/api';
import {listNotificationRows, type NotificationRow} from 'utils/notifications/notificationRows';

export function useNotificationRows(detail: FlightDetail): NotificationRow[] {
  const toggles = useSettingsStore(settings => settings.notificationToggles);
  const shownIds = useNotificationStore(state => state.shownMessages).map(message => message.id);
  return listNotificationRows({detail, toggles, shownIds, isPro: useIsPro(), nowMs: useNow()});
}
