import {ActionButton} from 'components/content/ActionButton';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {SectionCard} from 'components/content/SectionCard';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {ConnectionError, getErrorText, hasErrorCode} from 'network/errors';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

interface LegSearchFailureProps {
  error: Error;
  isRouteSearch: boolean;
  onRetry: () => void;
  onEnterManually: () => void;
}

/** Says why a search has no results. It is short enough to fit above the keyboard. */
export function LegSearchFailure({
  error,
  isRouteSearch,
  onRetry,
  onEnterManually,
}: LegSearchFailureProps): ReactNode {
  const isNotFound = hasErrorCode(error, 'flightNotFound');
  const isOffline = error instanceof ConnectionError;
  const title =
    isNotFound && isRouteSearch
      ? 'We couldn’t find a nonstop flight — check the airports and date.'
      : getErrorText(error);
  useAnnouncement(title);

  return (
    <SectionCard style={styles.card}>
      <ListRow
        leading={<IconTile icon={isNotFound ? 'search' : 'cloud-offline-outline'} />}
        title={title}
        subtitle={
          isOffline ? null : 'With the details on your ticket, you still get the full forecast.'
        }
      />
      {!isOffline && <ActionButton label="Enter it yourself" onPress={onEnterManually} />}
      {!isNotFound && (
        <ActionButton label="Retry" emphasis={isOffline ? 'tinted' : 'plain'} onPress={onRetry} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 4, gap: 4},
});
