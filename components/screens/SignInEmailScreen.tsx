import {zodResolver} from '@hookform/resolvers/zod';
import {LegalLinks} from 'components/account/LegalLinks';
import {SignInPage} from 'components/account/SignInPage';
import {ActionButton} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {LabeledInput} from 'components/form/LabeledInput';
import {AppText} from 'components/text/AppText';
import {useRequestSignInCode} from 'hooks/useRequestSignInCode';
import {getErrorText, hasErrorCode} from 'network/errors';
import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {RootScreenProps} from 'routes';
import {useSessionStore} from 'stores/sessionStore';
import {RULES} from 'types/generated/rules';
import {emailFormSchema} from 'utils/account/credentials';

const INTRODUCTIONS = {
  upgrade: {title: 'Sign in for Pro', reason: 'Pro stays with your account, on any phone.'},
  share: {title: 'Sign in to share', reason: 'An account keeps your live page up to date.'},
  none: {title: 'What’s your email?', reason: 'There’s no password to remember.'},
};

export function SignInEmailScreen({navigation, route}: RootScreenProps<'SignInEmail'>): ReactNode {
  const purpose = route.params?.purpose;
  const {title, reason} = INTRODUCTIONS[purpose?.kind ?? 'none'];
  const knownEmail = useSessionStore(session => (session.account ?? session.pendingAccount)?.email);
  const request = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: knownEmail ?? ''},
  });

  function openCodeScreen(email: string, resendAfterSeconds: number): void {
    navigation.navigate('SignInCode', {email, resendAfterSeconds, purpose});
  }

  // The error, and the code that it offers to enter, belong to the address that was submitted.
  function clearRequestError(): void {
    if (request.isError) {
      request.reset();
    }
  }

  const submitForm = form.handleSubmit(({email}) => {
    if (request.isPending) {
      return;
    }
    // On Android the next screen does not avoid a keyboard that is already open.
    Keyboard.dismiss();
    request.mutate(email, {
      onSuccess: result => openCodeScreen(email, result.resendAfterSeconds),
      onError(error) {
        if (hasErrorCode(error, 'invalidEmail')) {
          form.setError('email', {message: getErrorText(error)});
        }
      },
    });
  });

  return (
    <SignInPage
      icon="mail"
      title={title}
      text={`${reason} We’ll email you a ${RULES.signInCodeLength}-digit code.`}>
      <Controller
        control={form.control}
        name="email"
        render={({field, fieldState}) => (
          <LabeledInput
            ref={field.ref}
            label="Email"
            placeholder="name@example.com"
            value={field.value}
            errorText={fieldState.error?.message}
            onChangeText={text => {
              field.onChange(text);
              clearRequestError();
            }}
            onSubmitEditing={() => void submitForm()}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
          />
        )}
      />
      {request.error && !hasErrorCode(request.error, 'invalidEmail') && (
        <ErrorMessage text={getErrorText(request.error)} />
      )}
      <ActionButton
        label="Send code"
        isBusy={request.isPending}
        onPress={() => void submitForm()}
      />
      {request.isError && hasErrorCode(request.error, 'rateLimited') && (
        <ActionButton
          label="I already have a code"
          emphasis="plain"
          onPress={() => openCodeScreen(request.variables, 0)}
        />
      )}
      <AppText variant="caption" color="secondary" align="center">
        New here? The same code creates your account. Flights you added as a guest come with you.
      </AppText>
      <LegalLinks />
    </SignInPage>
  );
}
