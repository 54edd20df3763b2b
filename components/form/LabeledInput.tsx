import {ErrorMessage} from 'components/content/ErrorMessage';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {FieldFrame} from 'components/form/FieldFrame';
import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {FONTS, TEXT_VARIANTS, type TextVariant} from 'theme/typography';
import {useFontScale} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';

interface LabeledInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  errorText?: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function LabeledInput({
  label,
  errorText,
  onBlur,
  variant = 'heading',
  ...inputProps
}: LabeledInputProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {fontSize, maxScale} = TEXT_VARIANTS[variant];
  // The light weight keeps a placeholder from looking like a value.
  const fontFamily = inputProps.value === '' ? FONTS.regular : TEXT_VARIANTS[variant].fontFamily;
  const scaledFontSize = fontSize * Math.min(useFontScale(), maxScale);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <FieldFrame label={label} isFocused={isFocused} isInvalid={errorText !== undefined}>
        <View style={styles.row}>
          <TextInput
            aria-label={label}
            allowFontScaling={false}
            placeholderTextColor={theme.placeholderText}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[styles.input, {fontFamily, fontSize: scaledFontSize, color: theme.text}]}
            {...inputProps}
          />
          {inputProps.value !== '' && (
            <PressableArea
              aria-label={`Clear ${label.toLowerCase()}`}
              onPress={() => inputProps.onChangeText('')}
              style={styles.clearControl}>
              <Icon name="close-circle" color="secondary" />
            </PressableArea>
          )}
        </View>
      </FieldFrame>
      {errorText !== undefined && <ErrorMessage text={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  row: {flexDirection: 'row', alignItems: 'center'},
  input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0},
  clearControl: {alignItems: 'flex-end', justifyContent: 'center'},
});
