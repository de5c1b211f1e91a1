import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endSession } from '@/store/session';
import { showToast } from '@/store/toast';
import { api } from '@/utils/api';
import { failureText } from '@/utils/failure-text';
import { releaseDevice } from '@/utils/push/settings';
import { signOut } from '@/utils/sign-out';
import { useAction } from '@/utils/use-action';
import { pointsText } from '@/utils/wording';
import { ConfirmDialog } from '../ConfirmDialog';
import { MenuRow } from '../Rows';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const leave = useAction(() => releaseDevice().then(signOut));
  return (
    <>
      <MenuRow icon="log-out-outline" title={t('account.signOut')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        busy={leave.isBusy}
        busyLabel={t('account.signingOut')}
        onConfirm={leave.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [pointsAtStake, setPointsAtStake] = useState<number>();
  // The question names the balance, so it is read afresh and never taken from the saved copy.
  const ask = useAction(() =>
    api('GET /me').then(
      ({ pointBalance }) => setPointsAtStake(Math.max(0, pointBalance)),
      (error: unknown) => showToast(failureText(error), 'error'),
    ),
  );
  const erase = useAction(async () => {
    await api('DELETE /me');
    await endSession();
    showToast(t('account.deleted'));
  });
  return (
    <>
      <MenuRow
        icon="trash-outline"
        tone="error"
        title={t('account.delete')}
        subtitle={ask.isBusy ? t('common.loading') : undefined}
        onPress={ask.run}
      />
      <ConfirmDialog
        visible={pointsAtStake !== undefined}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage', { points: pointsText(pointsAtStake ?? 0) })}
        confirmLabel={t('account.deleteConfirm')}
        busy={erase.isBusy}
        busyLabel={t('account.deleting')}
        error={erase.error ? failureText(erase.error) : undefined}
        onConfirm={erase.run}
        onCancel={() => {
          erase.clearError();
          setPointsAtStake(undefined);
        }}
      />
    </>
  );
}
