import {IconControl} from 'components/core/IconControl';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. Android's back gesture dismisses it. */
export function BottomSheet({title, onDismiss, children}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}>
      <View style={[styles.backdrop, {paddingTop: insets.top + PAGE_PADDING}]}>
        <Pressable aria-hidden onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View aria-modal onAccessibilityEscape={onDismiss} style={styles.sheet}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconControl icon="close" label="Close" onPress={onDismiss} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + PAGE_PADDING}]}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(theme => ({
  backdrop: {flex: 1, justifyContent: 'flex-end', backgroundColor: theme.backdrop},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: theme.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 16,
    paddingBottom: 4,
    paddingLeft: 20,
    paddingRight: 10,
  },
  title: {flex: 1},
  content: {gap: CARD_GAP, paddingHorizontal: 20},
}));
