import { SIGN_IN } from '@karaoke/domain/limits';
import { SECOND_MS } from '@karaoke/domain/time';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CodeBoxes } from '@/components/CodeBoxes';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useServerNow } from '@/store/clock';
import { mailCode, useSignIn, verifyCode } from '@/store/sign-in';
import { showToast } from '@/store/toast';
import { spacing } from '@/styles/theme';
import { failureCode, failureText } from '@/utils/failure-text';
import { buzz } from '@/utils/haptics';
import { useAction } from '@/utils/use-action';
import type { ScreenProps } from '../navigation/routes';

export function SignInCodeScreen({ navigation }: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const { email = '', resendAt = 0 } = useSignIn((signIn) => signIn.mailed) ?? {};
  const [code, setCode] = useState('');
  const secondsToResend = Math.ceil((resendAt - useServerNow()) / SECOND_MS);
  useEffect(() => {
    useSignIn.setState({ isEnteringCode: true });
    return () => void useSignIn.setState({ isEnteringCode: false });
  }, []);

  const verify = useAction((digits: string) =>
    verifyCode(email, digits).catch((error: unknown) => {
      buzz('Error');
      if (failureCode(error) === 'wrong_code') setCode('');
      throw error;
    }),
  );
  const resend = useAction(async () => {
    verify.clearError();
    await mailCode(email);
    showToast(t('signIn.codeResent'));
  });

  function enterCode(digits: string): void {
    if (digits === code || verify.isBusy) return;
    setCode(digits);
    verify.clearError();
    resend.clearError();
    if (digits.length === SIGN_IN.codeDigits) void verify.run(digits);
  }

  const error = verify.error ?? resend.error;
  const retry = { label: t('common.retry'), onPress: () => void verify.run(code) };
  return (
    <Screen back title={t('signIn.codeTitle')}>
      <View style={styles.intro}>
        <Text variant="heading" heading={2}>
          {t('signIn.codeHeading')}
        </Text>
        <Text muted>{t('signIn.codeSentTo', { digits: SIGN_IN.codeDigits })}</Text>
        <Text variant="section">{email}</Text>
      </View>
      <CodeBoxes
        label={t('signIn.codeLabel')}
        length={SIGN_IN.codeDigits}
        value={code}
        isWrong={failureCode(verify.error) === 'wrong_code'}
        onChange={enterCode}
      />
      {error ? (
        <Notice tone="error" message={failureText(error)} action={verify.error && code ? retry : undefined} />
      ) : (
        <Notice
          message={
            verify.isBusy ? t('signIn.verifying') : t('signIn.codeLasts', { minutes: SIGN_IN.codeMinutes })
          }
        />
      )}
      <Button
        kind="secondary"
        label={secondsToResend > 0 ? t('signIn.resendIn', { seconds: secondsToResend }) : t('signIn.resend')}
        disabled={secondsToResend > 0}
        busy={resend.isBusy}
        busyLabel={t('signIn.sending')}
        onPress={resend.run}
      />
      <Text variant="caption" muted centered>
        {t('signIn.noMail')}
      </Text>
      <Button kind="plain" compact label={t('signIn.changeEmail')} onPress={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.sm },
});
