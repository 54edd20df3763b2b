import {PressableArea} from 'components/core/PressableArea';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HEADER_COLORS, HEADER_THEME, LIGHT_THEME, type Theme} from 'theme/colors';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {useTheme} from 'theme/useTheme';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views, and `radio` chooses a value. */
  optionRole?: 'tab' | 'radio';
}

function getControlColors(theme: Theme): Record<'track' | 'thumb' | 'selectedText', string> {
  if (theme === HEADER_THEME) {
    return {
      track: HEADER_COLORS.control,
      thumb: LIGHT_THEME.surface,
      selectedText: LIGHT_THEME.text,
    };
  }
  const thumb = theme.isDark ? theme.background : theme.surface;
  return {track: theme.border, thumb, selectedText: theme.text};
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const theme = useTheme();
  const colors = getControlColors(theme);
  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.track}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role={optionRole}
            aria-label={option.label}
            aria-selected={optionRole === 'tab' ? isSelected : undefined}
            aria-checked={optionRole === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.option, options.length === 2 && styles.halfWidth]}>
            <View style={[styles.thumb, isSelected && {backgroundColor: colors.thumb}]}>
              {option.leading}
              <AppText
                variant="detailStrong"
                maxScale={BAR_MAX_FONT_SCALE}
                style={{color: isSelected ? colors.selectedText : theme.secondaryText}}>
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14},
  option: {flexGrow: 1, padding: 3},
  halfWidth: {minWidth: '45%'},
  thumb: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 11,
  },
});
