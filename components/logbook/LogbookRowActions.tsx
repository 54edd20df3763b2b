import {ActionButton} from 'components/content/ActionButton';
import {DeleteFlightSheet} from 'components/flights/DeleteFlightSheet';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useUnits} from 'hooks/useUnits';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from 'theme/metrics';
import type {FlightSummary} from 'types/generated/api';
import {formatFlightFacts} from 'utils/logbook/logbookText';

/** These are inline because iOS cannot present the delete sheet while a menu sheet is closing. */
export function LogbookRowActions({flight}: {flight: FlightSummary}): ReactNode {
  const navigation = useRootNavigation();
  const units = useUnits();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <View style={styles.container}>
      <View>
        {formatFlightFacts(flight, units).map(line => (
          <AppText key={line} variant="detail" color="secondary">
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <ActionButton
            label="Flight details"
            emphasis="tinted"
            onPress={() => navigation.navigate('FlightDetail', {flightId: flight.id})}
          />
        </View>
        <View style={styles.button}>
          <ActionButton
            label="Delete"
            emphasis="tinted"
            tone="destructive"
            onPress={() => setIsConfirming(true)}
          />
        </View>
      </View>
      {isConfirming && (
        <DeleteFlightSheet flight={flight} onDeleted={closeSheet} onDismiss={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 10, paddingHorizontal: CARD_PADDING, paddingBottom: 14},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
});
