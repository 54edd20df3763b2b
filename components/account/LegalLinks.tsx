import {InlineLink} from 'components/content/InlineLink';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** A centered row of links to the terms and the privacy notice, after any in `children`. */
export function LegalLinks({children}: {children?: ReactNode}): ReactNode {
  const navigation = useRootNavigation();
  return (
    <View style={styles.row}>
      {children}
      <InlineLink
        label="Terms"
        onPress={() => navigation.navigate('LegalDocument', {documentId: 'terms'})}
      />
      <InlineLink
        label="Privacy"
        onPress={() => navigation.navigate('LegalDocument', {documentId: 'privacy'})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 24,
    rowGap: 20,
    paddingVertical: 10,
  },
});
