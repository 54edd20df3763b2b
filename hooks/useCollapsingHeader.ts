import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

export interface CollapsingHeader {
  /** The height of the part that collapses, which overlaps the top of the page. */
  collapsibleHeight: number;
  onCollapsibleLayout: (event: LayoutChangeEvent) => void;
  scrollOffset: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
}

/** The state that a header shares with the page whose scrolling collapses it. */
export function useCollapsingHeader(): CollapsingHeader {
  const [collapsibleHeight, setCollapsibleHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  return {
    collapsibleHeight,
    onCollapsibleLayout: event => setCollapsibleHeight(event.nativeEvent.layout.height),
    scrollOffset,
    onScroll,
  };
}
