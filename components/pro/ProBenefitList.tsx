import {IconTile} from 'components/content/IconTile';
import {Icon, type IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';

const BENEFITS: {icon: IconName; title: string; text: string}[] = [
  {icon: 'map', title: 'Route map', text: 'Scrub through storms, clouds and winds'},
  {icon: 'flash', title: 'Live alerts and timeline', text: 'Gates, delays and your inbound plane'},
  {
    icon: 'partly-sunny',
    title: 'Full arrival report',
    text: 'The hours around landing, recent arrivals',
  },
  {icon: 'color-palette', title: 'Painted planes', text: 'Airline colors in your logbook replays'},
];

export function ProBenefitList({isUnlocked}: {isUnlocked: boolean}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({icon, title, text}) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && <IconTile icon={icon} />}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="detail" color="secondary">
              {text}
            </AppText>
          </View>
          {isUnlocked && <Icon name="checkmark-circle" color="smooth" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12, marginBottom: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
