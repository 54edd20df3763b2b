import {ActionButton} from 'components/content/ActionButton';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** The text and action of the empty logbook, whose drawing is the globe. */
export function LogbookEmptyState(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          Every flight counts
        </AppText>
        <AppText color="secondary" align="center">
          Once you land, your flight is drawn on this globe. Replay it any time, and see how far
          you’ve come.
        </AppText>
      </View>
      <ActionButton label="Add a flight" onPress={() => navigation.navigate('AddFlight')} />
    </>
  );
}

const styles = StyleSheet.create({
  text: {gap: 8, padding: 8},
});
