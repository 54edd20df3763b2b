import type {NotificationPress, Push} from 'services/push';

interface PressRelay extends Pick<Push, 'onPress'> {
  reportPress: (press: NotificationPress) => void;
}

/** Buffers the latest press until there is a listener, because a press can start the app. */
export function createPressRelay(): PressRelay {
  let activeListener: ((press: NotificationPress) => void) | null = null;
  let bufferedPress: NotificationPress | null = null;

  function reportPress(press: NotificationPress): void {
    bufferedPress = activeListener ? null : press;
    activeListener?.(press);
  }

  return {
    reportPress,
    onPress(listener) {
      activeListener = listener;
      if (bufferedPress) {
        reportPress(bufferedPress);
      }
      return () => {
        activeListener = null;
      };
    },
  };
}
