import {Icon, type IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TILE_RADIUS} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import type {PhaseDetail} from 'utils/flights/flightCardStatus';
import type {FlightPhase} from 'utils/flights/flightPhase';

const PHASE_ICONS: Partial<Record<FlightPhase, IconName>> = {
  departingSoon: 'walk',
  boarding: 'walk',
  diverted: 'git-branch-outline',
  landed: 'location-outline',
  cancelled: 'information-circle-outline',
};

interface FlightPhaseRowProps extends PhaseDetail {
  phase: FlightPhase;
}

/** The detail of the current phase: the gate, the time to landing or the belt. */
export function FlightPhaseRow({phase, text, highlight}: FlightPhaseRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={PHASE_ICONS[phase] ?? 'time-outline'} size={18} color="primary" />
      <View style={styles.texts}>
        <AppText variant="detailStrong" style={styles.text}>
          {text}
        </AppText>
        {highlight && (
          <AppText variant="heading" color={highlight.tone} style={styles.text}>
            {highlight.label}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 40,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: TILE_RADIUS,
    backgroundColor: theme.background,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: {flexShrink: 1},
}));
