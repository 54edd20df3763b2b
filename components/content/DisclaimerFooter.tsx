import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const DISCLAIMER = 'Information only — follow your airline and crew.';

/** The footer of every forecast. `notes` come before the disclaimer, one line each. */
export function DisclaimerFooter({notes = []}: {notes?: string[]}): ReactNode {
  return (
    <View style={styles.footer}>
      {[...notes, DISCLAIMER].map(line => (
        <AppText key={line} variant="caption" color="secondary" align="center">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: 2, paddingHorizontal: 8},
});
