import type {UseQueryResult} from '@tanstack/react-query';
import {EmptyState} from 'components/content/EmptyState';
import {SkeletonCards} from 'components/content/SkeletonCards';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {ConnectionError, getErrorText, hasErrorCode} from 'network/errors';
import type {ReactNode} from 'react';

/** What to show while `query` has no data. Cached data always takes precedence over this. */
export function RequestFallback({query}: {query: UseQueryResult}): ReactNode {
  const navigation = useRootNavigation();
  const {error} = query;
  const retryAction = {label: 'Retry', onPress: () => void query.refetch()};

  if (!error) {
    return <SkeletonCards />;
  }
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        text="This isn’t saved on your phone yet. Breathing and Learn work without a connection."
        action={retryAction}
      />
    );
  }
  if (hasErrorCode(error, 'unauthorized')) {
    return (
      <EmptyState
        icon="person-outline"
        title="Sign in again"
        text={getErrorText(error)}
        action={{label: 'Sign in', onPress: () => navigation.navigate('SignInEmail')}}
      />
    );
  }
  if (hasErrorCode(error, 'notFound')) {
    return (
      <EmptyState
        icon="search-outline"
        title="This flight isn’t in your list"
        text="It may have been deleted, here or on another phone."
        action={{
          label: 'See your flights',
          onPress: () => navigation.popTo('Tabs', {screen: 'Flights'}),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="refresh-outline"
      title="That didn’t load"
      text={getErrorText(error)}
      action={retryAction}
    />
  );
}
