import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TOUCH_SIZE, PAGE_PADDING} from 'theme/metrics';

interface TabTitleBarProps {
  title: string;
  action?: ReactNode;
}

/** The large title of one of the app's five tabs. */
export function TabTitleBar({title, action}: TabTitleBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {marginTop: insets.top + 12}]}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 4,
    paddingHorizontal: PAGE_PADDING + 4,
  },
});
