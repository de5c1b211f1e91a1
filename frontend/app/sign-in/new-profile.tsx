import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { ProfileForm } from '@/components/ProfileForm';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { sessionToken, useSession } from '@/store/session';
import { enter } from '@/store/sign-in';
import { api } from '@/utils/api';
import { failureCode } from '@/utils/failure-text';
import type { ProfileValues } from '@/utils/profile-rules';
import { signOut } from '@/utils/sign-out';

export function NewProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession((state) => state.session);
  const [isDirty, setDirty] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  if (!session) return null;

  const createProfile = async (body: ProfileValues): Promise<void> => {
    const member = await api('POST /me', { body }).catch((error: unknown) => {
      // An earlier try got through and its reply was lost.
      if (failureCode(error) === 'already_member') return api('PATCH /me', { body });
      throw error;
    });
    if (sessionToken() === session.token) await enter(session, member);
  };

  return (
    <Screen title={t('signIn.profileTitle')}>
      <Text muted>{t('signIn.profileIntro')}</Text>
      <ProfileForm
        email={session.email}
        submitLabel={t('signIn.createProfile')}
        onSubmit={createProfile}
        onDirtyChange={setDirty}
      />
      <Button
        kind="plain"
        compact
        label={t('signIn.changeEmail')}
        onPress={isDirty ? () => setLeaving(true) : signOut}
      />
      <DiscardDialog visible={isLeaving} onConfirm={signOut} onCancel={() => setLeaving(false)} />
    </Screen>
  );
}
