import {SectionCard} from 'components/content/SectionCard';
import {Icon} from 'components/core/Icon';
import {Separator} from 'components/core/Separator';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const LIVE_FLIGHT_ITEMS = [
  'Live status and the latest times',
  'Terminal, gate and baggage belt',
  'Where the plane is on its route',
];
const MANUAL_FLIGHT_ITEMS = [
  'The airports and times you entered',
  'An estimate of where the plane is',
  'When you mark it as landed',
];
const PRIVATE_ITEMS = ['Your name, email or other flights', 'Your turbulence and storm forecast'];

function ItemList({items, isShared}: {items: string[]; isShared: boolean}): ReactNode {
  return (
    <View style={styles.list}>
      <OverlineText role="heading">{isShared ? 'They’ll see' : 'They won’t see'}</OverlineText>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Icon
            name={isShared ? 'checkmark-circle' : 'eye-off-outline'}
            color={isShared ? 'smooth' : 'secondary'}
          />
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

export function SharedContentCard({hasLiveStatus}: {hasLiveStatus: boolean}): ReactNode {
  return (
    <SectionCard>
      <ItemList items={hasLiveStatus ? LIVE_FLIGHT_ITEMS : MANUAL_FLIGHT_ITEMS} isShared />
      <Separator />
      <ItemList items={PRIVATE_ITEMS} isShared={false} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: {gap: 8},
  item: {flexDirection: 'row', alignItems: 'center', gap: 10},
  text: {flexShrink: 1},
});
