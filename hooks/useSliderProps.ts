import {useBackSwipeLock} from 'hooks/useBackSwipeLock';
import {useRef, useState} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Each `share` is a position on the track, from 0 to 1. */
interface SliderOptions {
  /** From the left edge of the view to the start of the track. */
  trackInset: number;
  trackWidth: number;
  onDrag: (share: number) => void;
  onDragEnd?: (share: number) => void;
  /** Called for a screen reader's adjustment. */
  onStep: (direction: 1 | -1) => void;
}

/** Makes a view a horizontal slider. Its children must have `pointerEvents: 'none'`. */
export function useSliderProps({
  trackInset,
  trackWidth,
  onDrag,
  onDragEnd,
  onStep,
}: SliderOptions): {
  sliderProps: ViewProps;
  isDragging: boolean;
} {
  const [isDragging, setIsDragging] = useState(false);
  const trackPageXRef = useRef(0);
  const latestShareRef = useRef(0);
  useBackSwipeLock(isDragging);

  function computeShare({nativeEvent}: GestureResponderEvent): number {
    return Math.max(0, Math.min((nativeEvent.pageX - trackPageXRef.current) / trackWidth, 1));
  }

  function updateDrag(event: GestureResponderEvent): void {
    latestShareRef.current = computeShare(event);
    onDrag(latestShareRef.current);
  }

  /** Returning true keeps an Android scroll view from intercepting the touch. */
  function startDrag(event: GestureResponderEvent): boolean {
    // On Android, `locationX` refers to another view once the touch leaves this one.
    trackPageXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX + trackInset;
    setIsDragging(true);
    updateDrag(event);
    return true;
  }

  function endDrag(share: number): void {
    setIsDragging(false);
    onDragEnd?.(share);
  }

  const sliderProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startDrag,
    onResponderMove: updateDrag,
    onResponderRelease: event => endDrag(computeShare(event)),
    onResponderTerminate: () => endDrag(latestShareRef.current),
  };
  return {sliderProps, isDragging};
}
