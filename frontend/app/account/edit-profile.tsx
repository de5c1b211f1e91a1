import { formatPhone } from '@karaoke/domain/input/phone';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '@/components/DiscardDialog';
import { ProfileForm } from '@/components/ProfileForm';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/States';
import { setCached } from '@/store/cache';
import { sessionToken } from '@/store/session';
import { showToast } from '@/store/toast';
import { api } from '@/utils/api';
import type { ProfileValues } from '@/utils/profile-rules';
import { useQuery } from '@/utils/use-query';
import type { ScreenProps } from '../navigation/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const member = useQuery('GET /me');
  const [isDirty, setDirty] = useState(false);
  const [isSaved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = async (body: ProfileValues): Promise<void> => {
    const token = sessionToken();
    const saved = await api('PATCH /me', { body });
    if (token !== sessionToken()) return;
    setCached('GET /me', saved);
    showToast(t('account.saved'));
    setSaved(true);
  };

  return (
    <Screen back title={t('account.editProfile')}>
      <QueryView query={member}>
        {({ email, displayName, phone, birthDate }) => (
          <ProfileForm
            email={email}
            initialValues={{
              displayName,
              phone: formatPhone(phone),
              birthDate: birthDate.replace(/-/g, '/'),
            }}
            submitLabel={t('account.save')}
            onSubmit={save}
            onDirtyChange={setDirty}
          />
        )}
      </QueryView>
      <DiscardDialog
        visible={leaving !== undefined}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onCancel={() => setLeaving(undefined)}
      />
    </Screen>
  );
}
