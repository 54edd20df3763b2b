import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

interface InlineLinkProps {
  label: string;
  onPress: () => void;
  hasChevron?: boolean;
}

/** A small text control. Its touch target overlaps the surrounding text, so lines stay close. */
export function InlineLink({label, onPress, hasChevron}: InlineLinkProps): ReactNode {
  return (
    <PressableArea aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="detailStrong" color="primary" style={styles.label}>
        {label}
      </AppText>
      {hasChevron && <Icon name="chevron-forward" size={14} color="primary" />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    marginVertical: -10,
    paddingVertical: 10,
  },
  label: {flexShrink: 1},
});
