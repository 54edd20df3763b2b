import {useRootNavigation} from 'hooks/useRootNavigation';
import {useLayoutEffect} from 'react';

/**
 * Limits the iOS back swipe to the screen's edge, because from iOS 26 it can start anywhere.
 * While `isLocked`, the edge swipe is off too.
 */
export function useBackSwipeLock(isLocked: boolean): void {
  const navigation = useRootNavigation();
  useLayoutEffect(
    () => navigation.setOptions({fullScreenGestureEnabled: false, gestureEnabled: !isLocked}),
    [navigation, isLocked],
  );
}
