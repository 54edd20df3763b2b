import {useIsFetching} from '@tanstack/react-query';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {Icon} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {ConnectionError} from 'network/errors';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDeviceTime, HOUR_MS} from 'utils/time';

const STALE_AFTER_HOURS = 6;

interface FreshnessNoticeProps {
  refreshedAtMs: number;
  /** The error of the latest refresh. */
  error: Error | null;
}

/** Says when cached data was last updated, if it could not be refreshed. */
export function FreshnessNotice({refreshedAtMs, error}: FreshnessNoticeProps): ReactNode {
  const nowMs = useNow();
  const isOffline = !useIsOnline() || error instanceof ConnectionError;
  const isAboutToRefresh = useIsFetching() > 0 && !isOffline && !error;
  const isStale = nowMs - refreshedAtMs > STALE_AFTER_HOURS * HOUR_MS;
  const lastUpdated = `last updated ${formatDeviceTime(refreshedAtMs, nowMs)}`;
  return (
    <>
      {(isOffline || error) && (
        <View role="status" aria-live="polite" style={styles.line}>
          <Icon
            name={isOffline ? 'cloud-offline-outline' : 'refresh'}
            size={16}
            color="secondary"
          />
          <AppText variant="detail" color="secondary" style={styles.text}>
            {`${isOffline ? "You're offline" : 'Couldn’t refresh'} · ${lastUpdated}`}
          </AppText>
        </View>
      )}
      {isStale && !isAboutToRefresh && (
        <NoticeBanner
          icon="time-outline"
          text={`Saved more than ${STALE_AFTER_HOURS} hours ago, which is usual on a long flight. Details may have shifted since.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  text: {flexShrink: 1},
});
