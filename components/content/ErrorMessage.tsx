import {AppText} from 'components/text/AppText';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';

/** The error of a field or of a failed action. A screen reader announces it. */
export function ErrorMessage({text}: {text: string}): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <AppText role="alert" variant="detail" color="destructive" style={styles.message}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: 4},
});
