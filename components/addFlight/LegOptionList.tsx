import {LegOptionCard} from 'components/addFlight/LegOptionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {useAddAndOpenFlight} from 'hooks/useAddAndOpenFlight';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {type ReactNode, useState} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';
import type {LegOption} from 'types/generated/api';
import {formatCount} from 'utils/units';

function getLegKey({airlineCode, number, date, origin, destination}: LegOption): string {
  return [airlineCode, number, date, origin.icao, destination.icao].join();
}

interface LegOptionListProps {
  legs: LegOption[];
  header: ReactNode;
  /** Hidden while a leg is being added. */
  footer: ReactNode;
}

/** The scrolling page of the search: its fields, then the results. Selecting a result adds it. */
export function LegOptionList({legs, header, footer}: LegOptionListProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_PADDING;
  const addition = useAddAndOpenFlight();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  useAnnouncement(legs.length > 0 ? `${formatCount(legs.length, 'flight')} found` : null);

  function addLeg(leg: LegOption): void {
    Keyboard.dismiss();
    setSelectedKey(getLegKey(leg));
    addition.mutate({
      leg: {
        kind: 'listed',
        flightNumber: `${leg.airlineCode} ${leg.number}`,
        date: leg.date,
        origin: leg.origin.icao,
        destination: leg.destination.icao,
      },
    });
  }

  return (
    <FlatList
      data={legs}
      keyExtractor={getLegKey}
      renderItem={({item: leg}) => (
        <LegOptionCard
          leg={leg}
          isBusy={getLegKey(leg) === selectedKey && addition.isPending}
          isDisabled={addition.isPending}
          error={getLegKey(leg) === selectedKey ? addition.error : null}
          onPress={() => addLeg(leg)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          {legs.length > 0 && (
            <SectionHeading
              title={legs.length === 1 ? 'Is this your flight?' : 'Which flight is yours?'}
              note={`${legs.length} found`}
            />
          )}
        </View>
      }
      ListFooterComponent={addition.isPending ? null : <View style={styles.section}>{footer}</View>}
      keyboardShouldPersistTaps="handled"
      // Clipping the header on Android would take the focus from its input.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_PADDING, paddingTop: 8, gap: CARD_GAP},
  section: {gap: CARD_GAP},
});
