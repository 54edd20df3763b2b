import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {NoticeCard} from 'components/content/NoticeCard';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {EVENT_ICONS} from 'components/status/eventIcons';
import {AppText} from 'components/text/AppText';
import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import type {FlightSummary, TimelineEvent} from 'types/generated/api';
import {isPastFlight} from 'utils/flights/flightSummary';
import {listTimelineEntries, type TimelineEntry} from 'utils/status/timelineText';
import {formatDeviceTime} from 'utils/time';

function TimelineRow({entry, nowMs}: {entry: TimelineEntry; nowMs: number}): ReactNode {
  const isGateChange = entry.kind === 'gate' && entry.oldValue !== null;
  const icon = isGateChange ? 'swap-horizontal' : EVENT_ICONS[entry.kind];
  return (
    <View accessible>
      <ListRow
        leading={<IconTile icon={icon} tone={entry.tone} />}
        title={entry.title}
        subtitle={entry.text}
        trailing={
          <View>
            {formatDeviceTime(entry.at, nowMs)
              .split(', ')
              .map(line => (
                <AppText key={line} variant="caption" color="secondary">
                  {line}
                </AppText>
              ))}
          </View>
        }
      />
    </View>
  );
}

function EmptyTimeline({hasEnded}: {hasEnded: boolean}): ReactNode {
  return hasEnded ? (
    <NoticeCard
      icon="list"
      title="No updates recorded"
      text="No changes were reported after this flight was added."
    />
  ) : (
    <NoticeCard
      icon="notifications"
      title="No updates yet"
      text="Gate changes, delays, boarding and landing will appear here as they’re reported."
    />
  );
}

interface TimelineSectionProps {
  flight: FlightSummary;
  events: TimelineEvent[];
  nowMs: number;
}

export function TimelineSection({flight, events, nowMs}: TimelineSectionProps): ReactNode {
  const entries = useMemo(() => listTimelineEntries(events, flight), [events, flight]);
  const hasEntries = entries.length > 0;
  return (
    <>
      <SectionHeading title="Timeline" note={hasEntries ? 'Your phone’s time' : undefined} />
      {hasEntries ? (
        <RowCard>
          {entries.map(entry => (
            <TimelineRow key={entry.id} entry={entry} nowMs={nowMs} />
          ))}
        </RowCard>
      ) : (
        <EmptyTimeline hasEnded={flight.status === 'cancelled' || isPastFlight(flight, nowMs)} />
      )}
    </>
  );
}
