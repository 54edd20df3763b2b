import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Separator} from 'components/core/Separator';
import {AppText} from 'components/text/AppText';
import {useUnits} from 'hooks/useUnits';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Forecast} from 'types/generated/api';
import {formatStormNumbers, type IndexedStorm, type StormGroup} from 'utils/storms/stormGroups';
import {
  describePassingPeriod,
  describePassingTime,
  describeStormLocation,
  describeStormPosition,
  ROUTING_TEXT,
} from 'utils/storms/stormText';
import {capitalizeText, joinWithDots} from 'utils/text';

interface RowProps {
  forecast: Forecast;
  onOpenStorm: (stormIndex: number) => void;
}

function StormRow({storm, forecast, onOpenStorm}: RowProps & {storm: IndexedStorm}): ReactNode {
  const units = useUnits();
  const time = describePassingTime(storm.atMin, forecast);
  return (
    <ListRow
      title={capitalizeText(describeStormPosition(storm, units))}
      subtitle={capitalizeText(joinWithDots(time, describeStormLocation(storm)))}
      isLeadingRequired
      leading={
        <IconTile tone="storm">
          <AppText variant="bodyStrong" color="storm" maxScale={1}>
            {storm.index + 1}
          </AppText>
        </IconTile>
      }
      onPress={() => onOpenStorm(storm.index)}>
      {storm.routingNote && <AppText variant="detail">{ROUTING_TEXT}.</AppText>}
    </ListRow>
  );
}

/** One storm, or an expandable row for neighboring storms that leads with the closest. */
export function StormRows({group, ...rowProps}: RowProps & {group: StormGroup}): ReactNode {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const {storms, first, last, closest} = group;
  if (storms.length === 1) {
    return <StormRow storm={first} {...rowProps} />;
  }
  const period = describePassingPeriod(first.atMin, last.atMin, rowProps.forecast);
  return (
    <>
      <ListRow
        title={capitalizeText(describeStormPosition(closest, units))}
        subtitle={`Closest of ${storms.length} storms\n${capitalizeText(joinWithDots(period, describeStormLocation(closest)))}`}
        isLeadingRequired
        leading={
          <IconTile tone="storm">
            <AppText variant="captionStrong" color="storm" maxScale={1}>
              {formatStormNumbers(group)}
            </AppText>
          </IconTile>
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        {closest.routingNote && <AppText variant="detail">{ROUTING_TEXT}.</AppText>}
      </ListRow>
      {isExpanded &&
        storms.map(storm => (
          <View key={storm.index} style={styles.nestedRow}>
            <Separator />
            <StormRow storm={storm} {...rowProps} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  nestedRow: {marginLeft: 16},
});
