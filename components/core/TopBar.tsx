import {IconControl} from 'components/core/IconControl';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';

interface TopBarProps {
  title?: string;
  /** Shows a close control instead of the back control. */
  isModal?: boolean;
  actions?: ReactNode;
}

/** The bar of a stack screen. It clears the status bar and has no background of its own. */
export function TopBar({title, isModal, actions}: TopBarProps): ReactNode {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top + 4}]}>
      <View style={[styles.side, styles.back]}>
        <IconControl
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxScale={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingBottom: 4},
  // Equal sides center the title. The left one gives way before a long title is cut.
  side: {flexDirection: 'row', flexGrow: 1, flexBasis: 2 * MIN_TOUCH_SIZE},
  back: {flexShrink: 1000, minWidth: MIN_TOUCH_SIZE},
  actions: {justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
