import {SkyDrawing} from 'components/content/SkyDrawing';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_THEME} from 'theme/colors';
import {PAGE_PADDING} from 'theme/metrics';
import {FixedTheme} from 'theme/useTheme';

const MIN_SKY_HEIGHT = 140;

interface SkyPageProps {
  /** Drawn on the sky. It must clear the status bar. */
  header: ReactNode;
  children: ReactNode;
}

/** A screen whose sky takes the height that the content leaves. Taller content scrolls. */
export function SkyPage({header, children}: SkyPageProps): ReactNode {
  const minHeight = useSafeAreaInsets().top + MIN_SKY_HEIGHT;
  return (
    <ScreenFrame hasDarkTop>
      <View style={[styles.sky, {minHeight}]}>
        <SkyDrawing />
        <FixedTheme value={HEADER_THEME}>{header}</FixedTheme>
      </View>
      <ScrollPage
        alwaysBounceVertical={false}
        style={styles.page}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sky: {flexGrow: 1},
  page: {flexGrow: 0},
  content: {paddingHorizontal: PAGE_PADDING + 4},
});
