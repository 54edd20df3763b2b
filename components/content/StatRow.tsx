import {AppText, type TextColor} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LabeledValue} from 'types/text';

export interface Stat extends LabeledValue {
  color?: TextColor;
}

interface StatRowProps {
  stats: Stat[];
  align?: 'left' | 'center';
}

/** Large values side by side, each above its label. They wrap when the width runs out. */
export function StatRow({stats, align = 'left'}: StatRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({value, label, color}) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.stat}>
          <AppText variant="heading" color={color} align={align}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondary" align={align}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8},
  stat: {flexGrow: 1, maxWidth: '100%'},
});
