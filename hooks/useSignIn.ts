import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {signInUser} from 'network/signIn';
import type {SignInPurpose} from 'routes';
import {buildRoutesAfterSignIn, type SignInResult} from 'utils/account/routesAfterSignIn';

/** Exchanges a code for a session, then leaves the sign-in screens and resumes `purpose`. */
export function useSignIn(
  email: string,
  purpose?: SignInPurpose,
): UseMutationResult<SignInResult, Error, string> {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  return useMutation({
    mutationFn: code => signInUser(runtime, email, code),
    onSuccess(result) {
      const routes = buildRoutesAfterSignIn(navigation.getState().routes, result, purpose);
      navigation.reset({index: routes.length - 1, routes});
    },
  });
}
