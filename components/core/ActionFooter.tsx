import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING} from 'theme/metrics';

/** Keeps a screen's main buttons in view below its scrolling content. */
export function ActionFooter({children}: {children: ReactNode}): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, PAGE_PADDING);
  return <View style={[styles.footer, {paddingBottom}]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {gap: 8, paddingHorizontal: PAGE_PADDING, paddingTop: 8},
});
