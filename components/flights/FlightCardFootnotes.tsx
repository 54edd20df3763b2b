import {Icon} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SAMPLE_DATA_TEXT, SAVED_FOR_OFFLINE_TEXT} from 'utils/flights/flightCardLabel';

interface FlightCardFootnotesProps {
  isSaved: boolean;
  isSampleData: boolean;
}

export function FlightCardFootnotes({isSaved, isSampleData}: FlightCardFootnotesProps): ReactNode {
  if (!isSaved && !isSampleData) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isSaved && (
        <View style={styles.savedMark}>
          <Icon name="checkmark-circle-outline" size={14} color="secondary" />
          <AppText variant="caption" color="secondary">
            {SAVED_FOR_OFFLINE_TEXT}
          </AppText>
        </View>
      )}
      {isSampleData && (
        <AppText variant="caption" color="secondary">
          {SAMPLE_DATA_TEXT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginVertical: -2,
  },
  savedMark: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 2},
});
