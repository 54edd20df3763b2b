import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';

interface FlightCardHeaderProps {
  title: string;
  detail: string;
  /** A second line, such as the operating airline. */
  caption: string | null;
  /** A chip or an icon. It moves below the text when the width runs out. */
  trailing: ReactNode;
}

/** The first line of a flight card or a search result. */
export function FlightCardHeader({
  title,
  detail,
  caption,
  trailing,
}: FlightCardHeaderProps): ReactNode {
  const separator = useIsLargeText() ? '\n' : ' · ';
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="detail" color="secondary">
          <AppText variant="detailStrong">{title}</AppText>
          {separator + detail}
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginBottom: -4,
  },
  text: {flexShrink: 1},
});
