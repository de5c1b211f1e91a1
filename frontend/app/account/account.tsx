import { formatDate } from '@karaoke/client/format';
import { formatPhone } from '@karaoke/domain/input/phone';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow, SignOutRow } from '@/components/account/LeaveActions';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { Card } from '@/components/Card';
import { LanguageChoice } from '@/components/LanguageChoice';
import { InfoRow, MenuRow } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { QueryView, StaleNotice } from '@/components/States';
import { useLanguage } from '@/store/language';
import { useQuery } from '@/utils/use-query';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const member = useQuery('GET /me');
  const settings = useQuery('GET /me/device-settings');
  const edit = { label: t('account.edit'), onPress: () => navigation.navigate('EditProfile') };

  return (
    <Screen title={t('account.title')} onRefresh={() => Promise.all([member.refresh(), settings.refresh()])}>
      <StaleNotice queries={[member, settings]} />
      <Section title={t('account.profile')} action={member.data && edit}>
        <QueryView query={member} hideStale>
          {({ displayName, memberNo, email, phone, birthDate }) => (
            <Card>
              <InfoRow label={t('profile.displayName')} value={displayName} />
              <InfoRow label={t('account.memberNo')} value={memberNo} />
              <InfoRow label={t('profile.email')} value={email} />
              <InfoRow label={t('profile.phone')} value={formatPhone(phone)} />
              <InfoRow label={t('profile.birthDate')} value={formatDate(birthDate, language)} />
            </Card>
          )}
        </QueryView>
      </Section>
      <Card>
        <MenuRow
          icon="calendar-outline"
          title={t('bookings.mine')}
          subtitle={t('account.bookingsHint')}
          onPress={() => navigation.navigate('MyBookings')}
        />
      </Card>
      <Section title={t('account.notifications')}>
        <QueryView query={settings} hideStale>
          {(saved) => <NotificationSettings settings={saved} />}
        </QueryView>
      </Section>
      <Section title={t('common.language')}>
        <LanguageChoice />
      </Section>
      <Card>
        <SignOutRow />
        <DeleteAccountRow />
      </Card>
    </Screen>
  );
}
