import { isBirthDate, parseDate } from '@karaoke/domain/input/date';
import { parsePhone } from '@karaoke/domain/input/phone';
import { DISPLAY_NAME_LENGTH } from '@karaoke/domain/limits';
import { dateOf } from '@karaoke/domain/time';
import { serverNow } from '@/store/clock';
import { i18n } from './i18n';

/** As typed. The server reads them with the same parsers. */
export interface ProfileValues {
  displayName: string;
  phone: string;
  birthDate: string;
}

export function profileErrors(values: ProfileValues): Partial<ProfileValues> {
  const errors: Partial<ProfileValues> = {};
  const name = values.displayName.trim();
  if (!name) errors.displayName = i18n.t('profile.displayNameMissing');
  else if ([...name].length > DISPLAY_NAME_LENGTH) {
    errors.displayName = i18n.t('profile.displayNameTooLong', { max: DISPLAY_NAME_LENGTH });
  }
  if (!parsePhone(values.phone)) errors.phone = i18n.t('profile.phoneInvalid');
  const birthDate = parseDate(values.birthDate);
  if (!birthDate) errors.birthDate = i18n.t('profile.birthDateInvalid');
  else if (!isBirthDate(birthDate, dateOf(serverNow())))
    errors.birthDate = i18n.t('profile.birthDateOutOfRange');
  return errors;
}
