import {IconTile} from 'components/content/IconTile';
import {LockedFeatureCard} from 'components/pro/LockedFeatureCard';
import {EVENT_ICONS} from 'components/status/eventIcons';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TILE_RADIUS} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {createThemedStyles} from 'theme/useTheme';

const PREVIEW_STEPS = [
  {kind: 'gate', label: 'Gates', tone: 'primary'},
  {kind: 'delay', label: 'Delays', tone: 'moderate'},
  {kind: 'takeoff', label: 'Takeoff', tone: 'primary'},
  {kind: 'belt', label: 'Bags', tone: 'smooth'},
] as const;

export function LockedTimelineCard(): ReactNode {
  const styles = useStyles();
  return (
    <LockedFeatureCard
      title="Every update, in order"
      text="Alerts for gate changes, delays and landing, and a full timeline of this flight.">
      <View aria-hidden style={styles.preview}>
        <View style={styles.connector} />
        {PREVIEW_STEPS.map(({kind, label, tone}) => (
          <View key={kind} style={styles.step}>
            <IconTile icon={EVENT_ICONS[kind]} tone={tone} />
            <AppText variant="captionStrong" color="secondary" maxScale={BAR_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </LockedFeatureCard>
  );
}

const useStyles = createThemedStyles(theme => ({
  preview: {
    flexDirection: 'row',
    paddingVertical: 16,
    borderRadius: TILE_RADIUS,
    backgroundColor: theme.background,
  },
  connector: {
    position: 'absolute',
    top: 35,
    left: '12.5%',
    right: '12.5%',
    height: 2,
    backgroundColor: theme.tones.neutral.fill,
    opacity: 0.5,
  },
  step: {flex: 1, alignItems: 'center', gap: 6},
}));
