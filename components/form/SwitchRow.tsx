import {ListRow} from 'components/content/ListRow';
import type {ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {LIGHT_THEME} from 'theme/colors';
import {useTheme} from 'theme/useTheme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The switch stays beside its label with large text, unlike the `trailing` of a `ListRow`. */
export function SwitchRow({value, onChange, isDisabled, ...rowProps}: SwitchRowProps): ReactNode {
  const {primary, neutral} = useTheme().tones;
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <ListRow {...rowProps} />
      </View>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={LIGHT_THEME.surface}
        trackColor={{true: primary.fill, false: neutral.fill}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
});
