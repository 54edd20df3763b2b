import {AppText} from 'components/text/AppText';
import {type ReactNode, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CONTROL_RADIUS} from 'theme/metrics';
import {createThemedStyles, useTheme} from 'theme/useTheme';
import {RULES} from 'types/generated/rules';
import {parseSignInCode} from 'utils/account/credentials';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One cell per digit, under a single invisible input that takes typing, pasting and autofill. */
export function CodeInput({code, isInvalid, onChange}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const {isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: RULES.signInCodeLength}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}>
            <AppText variant="title">{code.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={text => onChange(parseSignInCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  cells: {flexDirection: 'row', gap: 8},
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 2,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  activeCell: {borderColor: theme.tones.primary.fill},
  invalidCell: {borderColor: theme.tones.destructive.fill},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {color: 'transparent', opacity: 0.02},
}));
