import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import {useTheme} from 'theme/useTheme';

interface ToneChipProps {
  label: string;
  tone: Tone;
  /** An icon or a glyph before the label. */
  leading?: ReactNode;
}

export function ToneChip({label, tone, leading}: ToneChipProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View style={[styles.chip, {backgroundColor}]}>
      {leading}
      <AppText variant="detailStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 24,
  },
  label: {flexShrink: 1},
});
