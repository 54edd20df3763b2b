import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Small print, as the last row of a `RowCard`. */
export function CardFootnote({lines}: {lines: string[]}): ReactNode {
  return (
    <View style={styles.footnote}>
      {lines.map(line => (
        <AppText key={line} variant="caption" color="secondary">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {gap: 6, paddingVertical: 12},
});
