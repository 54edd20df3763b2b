import {ActionButton} from 'components/content/ActionButton';
import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {ActionFooter} from 'components/core/ActionFooter';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {ShareActions} from 'components/sharing/ShareActions';
import {ShareOverview} from 'components/sharing/ShareOverview';
import {AppText} from 'components/text/AppText';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useHasValidToken} from 'hooks/useHasValidToken';
import {useNow} from 'hooks/useNow';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import {RULES} from 'types/generated/rules';
import {getShareExpiryMs} from 'utils/flights/shareLink';

export function ShareFlightScreen({navigation, route}: RootScreenProps<'ShareFlight'>): ReactNode {
  const {flightId} = route.params;
  const query = useFlightDetail(flightId);
  const hasValidToken = useHasValidToken();
  const nowMs = useNow();
  const flight = query.data?.flight;

  if (!flight || nowMs >= getShareExpiryMs(flight)) {
    return (
      <ScreenFrame>
        <TopBar title="Share flight" />
        <ScrollPage>
          {flight ? (
            <EmptyState
              icon="link-outline"
              title="Sharing has ended"
              text={`Links last until ${RULES.shareHoursAfterArrival} hours after arrival, so this flight’s page is closed.`}
              action={{label: 'Done', onPress: () => navigation.goBack()}}
            />
          ) : (
            <RequestFallback query={query} />
          )}
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <TopBar title="Share flight" />
      <ShareOverview flight={flight} nowMs={nowMs} />
      <ActionFooter>
        {hasValidToken ? (
          <ShareActions flight={flight} />
        ) : (
          <>
            <ActionButton
              label="Sign in to share"
              onPress={() =>
                navigation.navigate('SignInEmail', {purpose: {kind: 'share', flightId}})
              }
            />
            <AppText variant="caption" color="secondary" align="center">
              A free account keeps the page current while you fly.
            </AppText>
          </>
        )}
      </ActionFooter>
    </ScreenFrame>
  );
}
