import {AppText} from 'components/text/AppText';
import {useAnnouncement} from 'hooks/useAnnouncement';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

/** The error of a field or of a failed action. A screen reader announces it. */
export function ErrorMessage({text}: {text: string}): ReactNode {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="detail" color="destructive" style={styles.message}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: 4},
});
