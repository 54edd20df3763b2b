import type {ReactNode, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';

interface ScrollPageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards that fills the screen and clears the home indicator. */
export function ScrollPage({contentContainerStyle, ...scrollProps}: ScrollPageProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_PADDING;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: PAGE_PADDING, paddingTop: 8, gap: CARD_GAP},
});
