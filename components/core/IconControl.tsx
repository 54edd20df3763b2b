import {Icon, type IconName} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import type {ReactNode} from 'react';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

interface IconControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
}

export function IconControl({icon, label, onPress, isFilled}: IconControlProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      style={[styles.control, isFilled && styles.filled]}>
      <Icon name={icon} size={24} color={isFilled ? 'onFill' : 'default'} />
    </PressableArea>
  );
}

const useStyles = createThemedStyles(theme => ({
  control: {alignItems: 'center', justifyContent: 'center'},
  filled: {borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: theme.tones.primary.fill},
}));
