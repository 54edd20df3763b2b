import {IconControl} from 'components/core/IconControl';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';

const BAR_PADDING = 6;
const SIDE_WIDTH = 2 * MIN_TOUCH_SIZE;
/** The width of the longest title, a flight number with its route, at a font scale of 1. */
const LONGEST_TITLE_WIDTH = 190;

interface TopBarProps {
  title?: string;
  /** Shows a close control instead of the back control. */
  isModal?: boolean;
  /** At most two icon controls. */
  actions?: ReactNode;
}

/** The bar of a stack screen. It clears the status bar and has no background of its own. */
export function TopBar({title, isModal, actions}: TopBarProps): ReactNode {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const controlsWidth = MIN_TOUCH_SIZE + (actions ? SIDE_WIDTH : 0);
  const maxWidth = useWindowDimensions().width - 2 * BAR_PADDING - controlsWidth;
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
          maxScale={Math.min(BAR_MAX_FONT_SCALE, maxWidth / LONGEST_TITLE_WIDTH)}
          style={[styles.title, {maxWidth}]}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, actions ? styles.actions : null]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: BAR_PADDING,
    paddingBottom: 4,
  },
  // Equal sides center the title. Only they shrink, since any shrinking would truncate the title.
  side: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: SIDE_WIDTH},
  back: {minWidth: MIN_TOUCH_SIZE},
  actions: {flexShrink: 0, justifyContent: 'flex-end'},
  title: {flexShrink: 0},
});
