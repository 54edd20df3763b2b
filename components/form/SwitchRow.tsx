import {ListRow} from 'components/content/ListRow';
import type {ReactNode} from 'react';
import {Switch} from 'react-native';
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

export function SwitchRow({value, onChange, isDisabled, ...rowProps}: SwitchRowProps): ReactNode {
  const {primary, neutral} = useTheme().tones;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={LIGHT_THEME.surface}
          trackColor={{true: primary.fill, false: neutral.fill}}
        />
      }
    />
  );
}
