import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {createThemedStyles, useTheme} from 'theme/useTheme';

interface ScreenFrameProps {
  children: ReactNode;
  /** The area behind the status bar is dark in both themes. */
  hasDarkTop?: boolean;
}

/** The root of every screen: the page color, the status bar style and the keyboard inset. */
export function ScreenFrame({children, hasDarkTop = false}: ScreenFrameProps): ReactNode {
  const {isDark} = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.frame}>
      {isFocused && <StatusBar style={isDark || hasDarkTop ? 'light' : 'dark'} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {flex: 1, backgroundColor: theme.background},
}));
