import {PatternCurve} from 'components/breathing/PatternCurve';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {AppText, getTextColor} from 'components/text/AppText';
import {formatPatternCounts, PATTERN_TEXT} from 'content/breathingText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_GAP, CARD_PADDING, CARD_RADIUS} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {createThemedStyles, useTheme} from 'theme/useTheme';
import {BREATHING_PATTERNS, type BreathingPattern} from 'utils/breathing/breathingPhases';

const BORDER_WIDTH = 2;

interface PatternPickerProps {
  value: BreathingPattern;
  onChange: (pattern: BreathingPattern) => void;
}

export function PatternPicker({value, onChange}: PatternPickerProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label="Pattern" style={[styles.group, !isLargeText && styles.row]}>
      {BREATHING_PATTERNS.map(pattern => {
        const isSelected = pattern === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <PressableArea
            key={pattern}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(pattern)}
            style={[
              styles.option,
              !isLargeText && styles.halfWidth,
              isSelected && styles.selected,
            ]}>
            <PatternCurve pattern={pattern} color={getTextColor(theme, color)} />
            <View style={styles.indicator}>
              <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
            </View>
            <View>
              <AppText variant="heading">{PATTERN_TEXT[pattern].name}</AppText>
              <AppText variant="caption" color="secondary">
                {formatPatternCounts(pattern)}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  group: {gap: CARD_GAP},
  row: {flexDirection: 'row'},
  halfWidth: {flex: 1},
  option: {
    gap: 8,
    padding: CARD_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: CARD_RADIUS,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  selected: {borderColor: theme.tones.primary.fill, backgroundColor: theme.tones.primary.tint},
  indicator: {position: 'absolute', top: 10, right: 10},
}));
