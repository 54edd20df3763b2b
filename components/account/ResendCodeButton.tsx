import {ActionButton} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {AppText} from 'components/text/AppText';
import {useNow} from 'hooks/useNow';
import {useRequestSignInCode} from 'hooks/useRequestSignInCode';
import {useRuntime} from 'hooks/useRuntime';
import {getErrorText} from 'network/errors';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import type {SignInCodeResult} from 'types/generated/api';
import {SECOND_MS} from 'utils/time';

interface ResendCodeButtonProps {
  email: string;
  resendAfterSeconds: number;
  onSent: () => void;
}

/** Counts down to the time when the server sends another code, then offers to request it. */
export function ResendCodeButton({
  email,
  resendAfterSeconds,
  onSent,
}: ResendCodeButtonProps): ReactNode {
  const {clock} = useRuntime().services;
  const [timer, setTimer] = useState(() => ({
    startedAtMs: clock.getTime(),
    durationSeconds: resendAfterSeconds,
  }));
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - timer.startedAtMs);
  const remainingSeconds = timer.durationSeconds - Math.floor(elapsedMs / SECOND_MS);
  const request = useRequestSignInCode();

  function handleSent(result: SignInCodeResult): void {
    setTimer({startedAtMs: clock.getTime(), durationSeconds: result.resendAfterSeconds});
    onSent();
  }

  return (
    <>
      {remainingSeconds > 0 ? (
        <View style={styles.countdown}>
          <AppText color="secondary" align="center">
            {`Send a new code in ${remainingSeconds} s`}
          </AppText>
        </View>
      ) : (
        <ActionButton
          label="Send a new code"
          emphasis="plain"
          isBusy={request.isPending}
          onPress={() => request.mutate(email, {onSuccess: handleSent})}
        />
      )}
      {request.error && <ErrorMessage text={getErrorText(request.error)} />}
      {request.isSuccess && (
        <NoticeBanner
          icon="checkmark-circle"
          tone="smooth"
          text="We sent a new code. Only the newest one works."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
