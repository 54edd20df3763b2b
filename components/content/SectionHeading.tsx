import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface SectionHeadingProps {
  title: string;
  note?: string;
}

export function SectionHeading({title, note}: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="detail" color="secondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 10,
    paddingHorizontal: 4,
  },
});
