import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {createThemedStyles} from 'theme/useTheme';

interface StepControlProps {
  title: string;
  subtitle: string;
  /** Completes the labels "Previous" and "Next". */
  itemName: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
}

/** Previous and next buttons around the name of the current item. */
export function StepControl({
  title,
  subtitle,
  itemName,
  index,
  count,
  onChange,
}: StepControlProps): ReactNode {
  const styles = useStyles();

  function renderButton(step: -1 | 1): ReactNode {
    const isDisabled = index + step < 0 || index + step >= count;
    return (
      <PressableArea
        aria-label={`${step < 0 ? 'Previous' : 'Next'} ${itemName}`}
        disabled={isDisabled}
        onPress={() => onChange(index + step)}
        style={[styles.button, isDisabled && styles.disabled]}>
        <Icon name={step < 0 ? 'arrow-back' : 'arrow-forward'} color="primary" />
      </PressableArea>
    );
  }

  return (
    <View style={styles.row}>
      {renderButton(-1)}
      <View accessible style={styles.text}>
        <AppText variant="detailStrong" align="center" maxScale={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" align="center" maxScale={BAR_MAX_FONT_SCALE}>
          {subtitle}
        </AppText>
      </View>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flex: 1},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: theme.tones.primary.tint,
  },
  disabled: {opacity: 0.35},
}));
