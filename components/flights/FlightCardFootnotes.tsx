import {Icon} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SAVED_FOR_OFFLINE_TEXT} from 'utils/flightCardLabel';
import {joinWithDots} from 'utils/text';

interface FlightCardFootnotesProps {
  notes: string[];
  isSaved: boolean;
}

export function FlightCardFootnotes({notes, isSaved}: FlightCardFootnotesProps): ReactNode {
  if (notes.length === 0 && !isSaved) {
    return null;
  }
  return (
    <View style={styles.row}>
      {notes.length > 0 && (
        <AppText variant="caption" color="secondary" style={styles.text}>
          {joinWithDots(...notes)}
        </AppText>
      )}
      {isSaved && (
        <View style={styles.savedMark}>
          <Icon name="checkmark-circle-outline" size={14} color="secondary" />
          <AppText variant="caption" color="secondary" style={styles.text}>
            {SAVED_FOR_OFFLINE_TEXT}
          </AppText>
        </View>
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
    rowGap: 4,
    marginVertical: -2,
  },
  savedMark: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
