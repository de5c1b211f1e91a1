import type { DeviceSetting } from '@karaoke/domain/contract';
import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useIsOffline } from '@/store/connection';
import { useNotificationAccess } from '@/store/push';
import { showToast } from '@/store/toast';
import { reportCrash } from '@/utils/crash-reports';
import { failureText } from '@/utils/failure-text';
import { localPush } from '@/utils/push/local-push';
import { REMINDER_MINUTES, testMessage } from '@/utils/push/messages';
import { allowNotifications, saveDeviceSettings } from '@/utils/push/settings';
import { useAction } from '@/utils/use-action';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { MenuRow } from '../Rows';
import { Text } from '../Text';

const IS_BROWSER = Platform.OS === 'web';

export function NotificationSettings({ settings }: { settings: DeviceSetting }): ReactElement {
  const { t } = useTranslation();
  const test = useAction(async () => {
    if (!(await allowNotifications())) return showToast(t('account.blocked'), 'error');
    await localPush.show(testMessage());
    showToast(t('account.testSent'));
  });
  return (
    <Card>
      <Toggle name="notifyBookings" icon="alarm-outline" saved={settings.notifyBookings} />
      <Toggle name="notifyCoupons" icon="ticket-outline" saved={settings.notifyCoupons} />
      {(settings.notifyBookings || settings.notifyCoupons) && <AccessNotice />}
      {test.error ? <Notice tone="error" message={t('account.testFailed')} /> : null}
      <Button kind="secondary" compact label={t('account.test')} busy={test.isBusy} onPress={test.run} />
      {IS_BROWSER && (
        <Text variant="caption" muted>
          {t('account.browserLimit')}
        </Text>
      )}
    </Card>
  );
}

function askAccess(): void {
  allowNotifications().catch(reportCrash);
}

interface ToggleProps {
  name: 'notifyBookings' | 'notifyCoupons';
  icon: IconName;
  saved: boolean;
}

/** Moves at once, and moves back if the server does not take it. */
function Toggle({ name, icon, saved }: ToggleProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [wanted, setWanted] = useState<{ isOn: boolean }>();
  const title = t(`account.${name}`);

  const save = async (isOn: boolean): Promise<void> => {
    const wish = { isOn };
    setWanted(wish);
    if (isOn) askAccess();
    await saveDeviceSettings({ [name]: isOn }).catch((error: unknown) =>
      showToast(failureText(error), 'error'),
    );
    setWanted((latest) => (latest === wish ? undefined : latest));
  };

  return (
    <MenuRow
      icon={icon}
      title={title}
      subtitle={t(`account.${name}Hint`, { minutes: REMINDER_MINUTES })}
      trailing={
        <Switch
          aria-label={title}
          value={wanted?.isOn ?? saved}
          disabled={isOffline}
          onValueChange={save}
          style={IS_BROWSER && styles.browserSwitch}
        />
      }
    />
  );
}

function AccessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const access = useNotificationAccess((state) => state.access);
  if (access === 'askable') {
    return (
      <Notice message={t('account.notAllowed')} action={{ label: t('account.allow'), onPress: askAccess }} />
    );
  }
  if (access !== 'blocked') return null;
  const action = { label: t('account.openSettings'), onPress: () => void openSettings().catch(reportCrash) };
  return <Notice tone="brand" message={t('account.blocked')} action={IS_BROWSER ? undefined : action} />;
}

const styles = StyleSheet.create({
  browserSwitch: { height: 28 },
});
