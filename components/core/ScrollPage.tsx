import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {type ReactNode, type Ref, useContext} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';

interface ScrollPageProps extends ScrollViewProps {
  /** A bar below the page has the bottom inset. The default is true inside a tab navigator. */
  hasBarBelow?: boolean;
  ref?: Ref<ScrollView>;
}

/** A scrolling column of cards that fills the screen and clears the home indicator. */
export function ScrollPage({
  hasBarBelow,
  contentContainerStyle,
  ...scrollProps
}: ScrollPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(TabBarLayoutContext) !== undefined;
  const paddingBottom = PAGE_PADDING + ((hasBarBelow ?? isTabScreen) ? 0 : insets.bottom);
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
