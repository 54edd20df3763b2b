import {CloudDrawing} from 'components/content/CloudDrawing';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {type Stat, StatRow} from 'components/content/StatRow';
import {AppText} from 'components/text/AppText';
import {formatCompletionTime, formatPatternTitle} from 'content/breathingText';
import {useNow} from 'hooks/useNow';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CompletedSession} from 'stores/breathingStore';
import {countBreaths} from 'utils/breathing/breathingPhases';
import {formatDuration} from 'utils/time';

const MAX_ROW_COUNT = 10;

function computeTotals(sessions: CompletedSession[]): Stat[] {
  const totalMinutes = sessions.reduce((total, session) => total + session.minutes, 0);
  const breathCount = sessions.reduce((total, session) => total + countBreaths(session), 0);
  return [
    {value: String(sessions.length), label: sessions.length === 1 ? 'session' : 'sessions'},
    {value: formatDuration(totalMinutes), label: 'in total'},
    {value: String(breathCount), label: 'slow breaths'},
  ];
}

function EmptyHistory(): ReactNode {
  return (
    <SectionCard style={styles.empty}>
      <CloudDrawing icon="leaf" />
      <AppText variant="heading" align="center">
        Your first quiet minute awaits
      </AppText>
      <AppText variant="detail" color="secondary" align="center">
        A little practice on the ground makes the rhythm familiar in the air. Finished sessions
        appear here, and stay on this phone.
      </AppText>
    </SectionCard>
  );
}

function SessionList({sessions}: {sessions: CompletedSession[]}): ReactNode {
  const nowMs = useNow();
  return (
    <RowCard>
      <View style={styles.totals}>
        <StatRow stats={computeTotals(sessions)} align="center" />
      </View>
      {sessions.slice(0, MAX_ROW_COUNT).map(session => (
        <ListRow
          key={session.id}
          leading={<IconTile icon="leaf" tone="smooth" />}
          title={formatPatternTitle(session.pattern)}
          subtitle={formatCompletionTime(session.completedAt, nowMs)}
          trailing={
            <AppText variant="detailStrong" color="secondary">
              {formatDuration(session.minutes)}
            </AppText>
          }
        />
      ))}
    </RowCard>
  );
}

/** The totals of all `sessions`, which are ordered newest first, and a row for the latest ones. */
export function BreathingHistory({sessions}: {sessions: CompletedSession[]}): ReactNode {
  const note = sessions.length > MAX_ROW_COUNT ? `latest ${MAX_ROW_COUNT}` : undefined;
  return (
    <>
      <SectionHeading title="Your sessions" note={note} />
      {sessions.length === 0 ? <EmptyHistory /> : <SessionList sessions={sessions} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: 6, paddingBottom: 24},
  totals: {paddingVertical: 14},
});
