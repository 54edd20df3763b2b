import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import {MAX_SESSION_MINUTES, MIN_SESSION_MINUTES} from 'utils/breathing/breathingPhases';
import {formatDuration} from 'utils/time';

interface LengthStepperProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LengthStepper({minutes, onChange}: LengthStepperProps): ReactNode {
  const styles = useStyles();

  function selectMinutes(nextMinutes: number): void {
    onChange(nextMinutes);
    AccessibilityInfo.announceForAccessibility(formatDuration(nextMinutes));
  }

  function renderStep(label: string, icon: 'add' | 'remove', nextMinutes: number): ReactNode {
    const isDisabled = nextMinutes < MIN_SESSION_MINUTES || nextMinutes > MAX_SESSION_MINUTES;
    return (
      <PressableArea
        aria-label={label}
        disabled={isDisabled}
        onPress={() => selectMinutes(nextMinutes)}
        style={[styles.step, isDisabled && styles.disabled]}>
        <Icon name={icon} color="primary" />
      </PressableArea>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep('Shorter', 'remove', minutes - 1)}
      <AppText variant="bodyStrong" align="center" style={styles.value}>
        {formatDuration(minutes)}
      </AppText>
      {renderStep('Longer', 'add', minutes + 1)}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: theme.tones.primary.tint,
  },
  step: {alignItems: 'center', justifyContent: 'center'},
  disabled: {opacity: 0.35},
  value: {minWidth: 52},
}));
