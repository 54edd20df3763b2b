import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Fixes the text size of a subtree. */
export const FixedFontScale = createContext<number | null>(null);

/** The system text size as a factor. Text, SVG labels and layouts all scale by this value. */
export function useFontScale(): number {
  const {fontScale} = useWindowDimensions();
  return useContext(FixedFontScale) ?? fontScale;
}

/** True when text is so large for the screen that columns must stack vertically. */
export function useIsLargeText(): boolean {
  const {width} = useWindowDimensions();
  return width / useFontScale() < MIN_SIDE_BY_SIDE_WIDTH;
}
