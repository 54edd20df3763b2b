import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {ScrollPage} from 'components/core/ScrollPage';
import {SharedContentCard} from 'components/sharing/SharedContentCard';
import {SharedPageDrawing} from 'components/sharing/SharedPageDrawing';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from 'theme/metrics';
import type {FlightSummary} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {computeFlightProgress} from 'utils/flights/flightCardStatus';
import {formatShareExpiry} from 'utils/flights/shareLink';

/** What the shared page shows, and the state of its link. */
export function ShareOverview({flight, nowMs}: {flight: FlightSummary; nowMs: number}): ReactNode {
  return (
    <ScrollPage contentContainerStyle={styles.page}>
      <SharedPageDrawing flight={flight} progress={computeFlightProgress(flight, nowMs)} />
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" align="center">
          For whoever’s meeting&nbsp;you
        </AppText>
        <AppText color="secondary" align="center">
          Anyone with the link can follow this flight, with no app or account.
        </AppText>
      </View>
      <RowCard>
        {flight.shareToken ? (
          <ListRow
            title="Your link is active"
            subtitle={formatShareExpiry(flight)}
            leading={<IconTile icon="link" tone="smooth" />}
          />
        ) : (
          <ListRow
            title="Not shared"
            subtitle={`A link lasts until ${RULES.shareHoursAfterArrival} hours after you arrive, or until you stop sharing`}
            leading={<IconTile icon="link" tone="neutral" />}
          />
        )}
      </RowCard>
      <SharedContentCard hasLiveStatus={flight.hasLiveStatus} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: {paddingBottom: CARD_GAP},
  introduction: {gap: 4, paddingHorizontal: 12, paddingVertical: 4},
});
