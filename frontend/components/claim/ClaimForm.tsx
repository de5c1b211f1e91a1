import { ApiError } from '@karaoke/client/api';
import type { ClaimResult } from '@karaoke/domain/contract';
import { groupCode, parseClaimCode } from '@karaoke/domain/input/codes';
import { CLAIM } from '@karaoke/domain/limits';
import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { claimBill } from '@/store/claim';
import { useIsOffline } from '@/store/connection';
import { showToast } from '@/store/toast';
import { colors, radii, spacing, typography } from '@/styles/theme';
import { asClaimCodeText, claimCodeProblem } from '@/utils/claim-code';
import { failureCode, failureText } from '@/utils/failure-text';
import { buzz } from '@/utils/haptics';
import { useAction } from '@/utils/use-action';
import { Button, IconButton } from '../Button';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { type FinalRefusal, isFinalRefusal } from './ClaimRefusal';
import { Backdrop, Viewfinder } from './Viewfinder';

const NOT_OURS_PAUSE_MS = 3000;

export type ClaimOutcome = { result: ClaimResult } | { refusal: FinalRefusal };

interface ClaimFormProps {
  /** From a receipt's link. It fills the field; only a tap claims it. */
  linkCode?: string;
  onOutcome: (outcome: ClaimOutcome) => void;
}

export function ClaimForm({ linkCode, onOutcome }: ClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [text, setText] = useState(asClaimCodeText(linkCode ?? ''));
  const [isMalformed, setMalformed] = useState(false);
  const [isCameraWanted, setCameraWanted] = useState(!linkCode);
  const scannedCodes = useRef(new Set<string>());
  const warnedAt = useRef(0);

  const claim = useAction(async (code: string) => {
    try {
      onOutcome({ result: await claimBill(code) });
      buzz('Success');
    } catch (error) {
      buzz('Error');
      if (!isFinalRefusal(error)) throw error;
      onOutcome({ refusal: error });
    }
  });

  function edit(typed: string): void {
    setText(asClaimCodeText(typed));
    setMalformed(false);
    claim.clearError();
  }

  function submit(): void {
    const code = parseClaimCode(text);
    setMalformed(!code);
    if (code && !isOffline) void claim.run(code);
  }

  function read(scanned: string): void {
    const code = parseClaimCode(scanned);
    if (claim.isBusy || (code && scannedCodes.current.has(code))) return;
    if (code) {
      scannedCodes.current.add(code);
      edit(groupCode(code));
      if (!isOffline) void claim.run(code);
    } else if (Date.now() - warnedAt.current > NOT_OURS_PAUSE_MS) {
      warnedAt.current = Date.now();
      showToast(t('claim.notOurs'), 'error');
    }
  }

  async function paste(): Promise<void> {
    const pasted = await getStringAsync().catch(() => '');
    if (parseClaimCode(pasted)) edit(pasted);
    else showToast(t('claim.nothingToPaste'), 'info');
  }

  const isUnknown = failureCode(claim.error) === 'unknown_code';
  const isUnanswered = claim.error instanceof ApiError && claim.error.outcomeUnknown;
  const fieldError = isMalformed ? claimCodeProblem(text) : isUnknown ? t('claim.unknownCode') : undefined;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {isCameraWanted ? (
        <Viewfinder onRead={read} />
      ) : (
        <Backdrop
          icon="receipt-outline"
          message={t('claim.fromLink')}
          action={{ label: t('claim.useCamera'), onPress: () => setCameraWanted(true) }}
        />
      )}
      <View style={styles.sheet}>
        <Field
          label={t('claim.code')}
          hint={t('claim.codeHint', { length: CLAIM.codeLength })}
          error={fieldError}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={Platform.select({ ios: 'ascii-capable', android: 'visible-password' })}
          enterKeyHint="go"
          maxFontSizeMultiplier={1.2}
          value={text}
          onChangeText={edit}
          onSubmitEditing={submit}
          trailing={
            <IconButton
              icon="clipboard-outline"
              label={t('claim.paste')}
              color={colors.brandText}
              onPress={paste}
              style={styles.paste}
            />
          }
          style={styles.code}
        />
        {isOffline ? (
          <Notice tone="brand" message={t('claim.offline')} />
        ) : claim.error && !isUnknown ? (
          <Notice tone="error" message={isUnanswered ? t('claim.unanswered') : failureText(claim.error)} />
        ) : null}
        <Button
          label={t(isUnanswered ? 'common.retry' : 'claim.submit')}
          busy={claim.isBusy}
          busyLabel={t('claim.claiming')}
          disabled={isOffline}
          onPress={submit}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sheet: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  // All twelve characters have to fit the narrowest phone, so this size does not follow the browser's.
  code: { fontFamily: typography.code.fontFamily, fontSize: 20, fontWeight: '700', minHeight: 56 },
  paste: { marginRight: -spacing.sm },
});
