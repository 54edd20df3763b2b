import {AppText, type AppTextProps} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

/** The small upper-case label above a value. */
export function OverlineText({style, ...textProps}: AppTextProps): ReactNode {
  return (
    <AppText
      variant="captionStrong"
      color="secondary"
      style={[styles.overline, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  overline: {textTransform: 'uppercase', letterSpacing: 0.6},
});
