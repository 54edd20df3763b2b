import {CodeInput} from 'components/account/CodeInput';
import {ResendCodeButton} from 'components/account/ResendCodeButton';
import {SignInPage} from 'components/account/SignInPage';
import {ActionButton} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {AppText} from 'components/text/AppText';
import {useSignIn} from 'hooks/useSignIn';
import {getErrorText, hasErrorCode} from 'network/errors';
import {type ReactNode, useState} from 'react';
import type {RootScreenProps} from 'routes';
import {RULES} from 'types/generated/rules';

export function SignInCodeScreen({route}: RootScreenProps<'SignInCode'>): ReactNode {
  const {email, resendAfterSeconds, purpose} = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn(email, purpose);

  function submitCode(completeCode: string): void {
    signIn.mutate(completeCode, {
      onError(error) {
        if (hasErrorCode(error, 'codeWrongOrExpired')) {
          setCode('');
        }
      },
    });
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending) {
      return;
    }
    setCode(newCode);
    if (newCode.length === RULES.signInCodeLength) {
      submitCode(newCode);
    } else {
      signIn.reset();
    }
  }

  return (
    <SignInPage
      icon="mail-open"
      title="Check your email"
      text={
        <>
          Enter the code we sent to <AppText variant="bodyStrong">{email}</AppText>
        </>
      }>
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(signIn.error, 'codeWrongOrExpired')}
        onChange={changeCode}
      />
      {signIn.error && <ErrorMessage text={getErrorText(signIn.error)} />}
      <ActionButton
        label={signIn.isPending ? 'Signing in' : 'Sign in'}
        isBusy={signIn.isPending}
        isDisabled={code.length < RULES.signInCodeLength}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton
        email={email}
        resendAfterSeconds={resendAfterSeconds}
        onSent={() => changeCode('')}
      />
      <AppText variant="caption" color="secondary" align="center">
        Nothing yet? It can take a minute, and may be in your spam folder.
      </AppText>
    </SignInPage>
  );
}
