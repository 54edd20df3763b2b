import {NoticeBanner} from 'components/content/NoticeBanner';
import {useRuntime} from 'hooks/useRuntime';
import type {ReactNode} from 'react';
import {useNotificationStore} from 'stores/notificationStore';

/** Links to Android's exact alarm setting, while notifications are allowed and it is not. */
export function ExactAlarmNotice(): ReactNode {
  const {push} = useRuntime().services;
  const isVisible = useNotificationStore(
    state => state.permission === 'granted' && !state.canScheduleExactly,
  );
  return (
    isVisible && (
      <NoticeBanner
        icon="alarm-outline"
        text="Reminders can arrive late until you allow “Alarms & reminders” for Lullwing."
        action={{label: 'Get them on time', onPress: () => void push.openAlarmSettings()}}
      />
    )
  );
}
