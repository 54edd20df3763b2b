import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {deleteAccount, signOutUser} from 'network/signOut';

const OPERATIONS = {signOut: signOutUser, deleteAccount};

/** Signs out or deletes the account, then returns to Welcome. */
export function useEndSession(
  operation: keyof typeof OPERATIONS,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  return useMutation({
    mutationFn: () => OPERATIONS[operation](runtime),
    onSuccess: () => navigation.reset({index: 0, routes: [{name: 'Welcome'}]}),
  });
}
