import {Icon, type IconName} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText, getTextColor} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {BUTTON_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE} from 'theme/metrics';
import {useTheme} from 'theme/useTheme';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface ActionButtonProps extends ButtonAction {
  emphasis?: 'filled' | 'tinted' | 'plain';
  tone?: 'primary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
}

export function ActionButton({
  label,
  onPress,
  emphasis = 'filled',
  tone = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ActionButtonProps): ReactNode {
  const theme = useTheme();
  const {fill, tint} = theme.tones[tone];
  const backgroundColor = {filled: fill, tinted: tint, plain: 'transparent'}[emphasis];
  const color = emphasis === 'filled' ? 'onFill' : tone;
  const minHeight = emphasis === 'plain' ? MIN_TOUCH_SIZE : BUTTON_HEIGHT;
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor, minHeight}, isDisabled && styles.disabled]}>
      {isBusy && <ActivityIndicator color={getTextColor(theme, color)} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
