import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import type {SignInCodeResult} from 'types/generated/api';

export function useRequestSignInCode(): UseMutationResult<SignInCodeResult, Error, string> {
  const {api} = useRuntime();
  return useMutation({mutationFn: email => readBody(api.POST('/auth/codes', {body: {email}}))});
}
