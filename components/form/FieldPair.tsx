import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CARD_GAP} from 'theme/metrics';
import {useFontScale} from 'theme/useFontScale';

// Below this, a value such as "10:45 PM +1" does not fit in half of the screen.
const MIN_TWO_COLUMN_WIDTH = 355;

/** Two fields side by side, or stacked on a narrow screen and with large text. */
export function FieldPair({children}: {children: [ReactNode, ReactNode]}): ReactNode {
  const isStacked = useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
  const [firstField, secondField] = children;
  const columnStyle = !isStacked && styles.column;
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={columnStyle}>{firstField}</View>
      <View style={columnStyle}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {rowGap: CARD_GAP, columnGap: 8},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
