import { parseEmail } from '@karaoke/domain/input/email';
import { StatusBar } from 'expo-status-bar';
import { useFormik } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconBadge } from '@/components/Icon';
import { LanguageChoice } from '@/components/LanguageChoice';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { mailCode, useSignIn, wasEnteringCode } from '@/store/sign-in';
import { colors, radii, spacing } from '@/styles/theme';
import { failureText } from '@/utils/failure-text';
import { useAction } from '@/utils/use-action';
import { useInFront } from '@/utils/use-in-front';
import { usePageTitle } from '@/utils/use-page-title';
import { useQuery } from '@/utils/use-query';
import type { ScreenProps } from '../navigation/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const chain = useQuery('GET /chain');
  const hasClaimWaiting = useSignIn((signIn) => signIn.claimLinkCode !== undefined);
  usePageTitle(t('signIn.welcome'));
  useEffect(() => {
    if (wasEnteringCode()) navigation.navigate('SignInCode');
  }, [navigation]);

  const send = useAction(async (email: string) => {
    await mailCode(email);
    navigation.navigate('SignInCode');
  });
  const form = useFormik({
    initialValues: { email: '' },
    validate: ({ email }) => (parseEmail(email) ? {} : { email: t('signIn.emailInvalid') }),
    onSubmit: ({ email }) => send.run(parseEmail(email) ?? email),
  });

  return (
    <SafeAreaView role="main" style={styles.ground}>
      {useInFront() && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.card}>
            <View style={styles.brand}>
              <IconBadge name="mic" size={64} round />
              <Text variant="heading" heading={1} centered>
                {chain.data?.name ?? t('common.appName')}
              </Text>
              <Text centered>{t('signIn.tagline')}</Text>
            </View>
            {hasClaimWaiting && (
              <Notice tone="success" icon="receipt-outline" message={t('signIn.claimWaiting')} />
            )}
            <Card>
              <Field
                label={t('profile.email')}
                icon="mail-outline"
                placeholder="name@example.jp"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                value={form.values.email}
                error={form.submitCount > 0 ? form.errors.email : undefined}
                onChangeText={form.handleChange('email')}
                onSubmitEditing={form.submitForm}
              />
              {send.error ? <Notice tone="error" message={failureText(send.error)} /> : null}
              <Button
                kind="dark"
                label={t('signIn.sendCode')}
                busy={send.isBusy}
                busyLabel={t('signIn.sending')}
                onPress={form.submitForm}
              />
            </Card>
            <Text variant="caption" centered>
              {t('signIn.hint')}
            </Text>
          </View>
          <LanguageChoice />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.darkGround },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  brand: { alignItems: 'center', gap: spacing.sm },
});
