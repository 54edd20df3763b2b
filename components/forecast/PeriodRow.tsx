import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {IntensityGlyph} from 'components/forecast/IntensityGlyph';
import {IntensityRow} from 'components/forecast/IntensityRow';
import {AppText} from 'components/text/AppText';
import {ARTICLE_ID_BY_CAUSE} from 'content/causeArticles';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Segment} from 'types/generated/api';
import {countMinutes, type ForecastPeriod} from 'utils/forecast/forecastPeriods';
import {describePeriod, formatMinuteRange, getIntensityLabel} from 'utils/forecast/forecastText';
import {joinWithDots} from 'utils/text';
import {formatDuration} from 'utils/time';

function formatTitle(period: ForecastPeriod): string {
  return joinWithDots(getIntensityLabel(period.intensity), formatDuration(countMinutes(period)));
}

/** The whole row opens the explainer, so a screen reader finds one control for one segment. */
function BumpyRow({segment}: {segment: Segment}): ReactNode {
  const navigation = useRootNavigation();
  const articleId = segment.cause ? ARTICLE_ID_BY_CAUSE[segment.cause] : 'turbulence';
  return (
    <PressableArea
      aria-label={describePeriod(segment)}
      onPress={() => navigation.navigate('Article', {articleId})}>
      <IntensityRow
        intensity={segment.intensity}
        title={formatTitle(segment)}
        subtitle={joinWithDots(formatMinuteRange(segment), segment.locationText)}>
        <AppText variant="detail">{segment.feelText}</AppText>
        {segment.causeText !== null && (
          <View style={styles.cause}>
            <AppText variant="detailStrong" color="primary" style={styles.text}>
              {`Why: ${segment.causeText}`}
            </AppText>
            <Icon name="chevron-forward" size={14} color="primary" />
          </View>
        )}
      </IntensityRow>
    </PressableArea>
  );
}

interface PeriodRowProps {
  period: ForecastPeriod;
  endsAtLanding?: boolean;
}

function SmoothRow({period, endsAtLanding}: PeriodRowProps): ReactNode {
  return (
    <View accessible aria-label={describePeriod(period)} style={styles.smoothRow}>
      <View style={styles.smoothGlyph}>
        <IntensityGlyph intensity="smooth" />
      </View>
      <AppText variant="detail" color="secondary" style={styles.text}>
        <AppText variant="detailStrong" color="smooth">
          Smooth
        </AppText>
        {` · ${formatDuration(countMinutes(period))}${endsAtLanding ? ', to landing' : ''}`}
      </AppText>
    </View>
  );
}

function GapRow({period}: PeriodRowProps): ReactNode {
  return (
    <View accessible aria-label={describePeriod(period)}>
      <ListRow
        title={formatTitle(period)}
        subtitle={formatMinuteRange(period)}
        leading={<IconTile tone="neutral" icon="ellipsis-horizontal" />}>
        <AppText variant="detail">
          The weather model doesn’t cover this part, so how it will feel is unknown.
        </AppText>
      </ListRow>
    </View>
  );
}

export function PeriodRow({period, endsAtLanding}: PeriodRowProps): ReactNode {
  if (period.intensity === null) {
    return <GapRow period={period} />;
  }
  if (period.intensity === 'smooth') {
    return <SmoothRow period={period} endsAtLanding={endsAtLanding} />;
  }
  return <BumpyRow segment={period} />;
}

const styles = StyleSheet.create({
  smoothRow: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 13},
  smoothGlyph: {width: 40, alignItems: 'center'},
  cause: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
  text: {flexShrink: 1},
});
