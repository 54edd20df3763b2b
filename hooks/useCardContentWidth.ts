import {useWindowDimensions} from 'react-native';
import {CARD_PADDING, PAGE_PADDING} from 'theme/metrics';

/** The width inside a full-width card, so that a chart draws on its first render. */
export function useCardContentWidth(): number {
  return useWindowDimensions().width - 2 * (PAGE_PADDING + CARD_PADDING);
}
