import { useFormik } from 'formik';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { failureText } from '@/utils/failure-text';
import { profileErrors, type ProfileValues } from '@/utils/profile-rules';
import { useAction } from '@/utils/use-action';
import { Button } from './Button';
import { Card } from './Card';
import { Field } from './Field';
import { Notice } from './Notice';

interface ProfileFormProps {
  email: string;
  initialValues?: ProfileValues;
  submitLabel: string;
  /** A rejection is shown above the button, and the typed text stays. */
  onSubmit: (values: ProfileValues) => Promise<unknown>;
  onDirtyChange?: (isDirty: boolean) => void;
}

// Android lacks the keypad of iOS, and would show the Japanese keyboard in its place.
const DATE_KEYPAD = Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';
const BLANK: ProfileValues = { displayName: '', phone: '', birthDate: '' };

export function ProfileForm({
  email,
  initialValues = BLANK,
  submitLabel,
  onSubmit,
  onDirtyChange,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const phone = useRef<TextInput>(null);
  const birthDate = useRef<TextInput>(null);
  const save = useAction(onSubmit);
  const form = useFormik({ initialValues, validate: profileErrors, onSubmit: (values) => save.run(values) });
  useEffect(() => onDirtyChange?.(form.dirty), [form.dirty, onDirtyChange]);

  const field = (
    name: keyof ProfileValues,
  ): TextInputProps & { label: string; hint: string; error?: string } => ({
    label: t(`profile.${name}`),
    hint: t(`profile.${name}Hint`),
    error: form.touched[name] ? form.errors[name] : undefined,
    value: form.values[name],
    onChangeText: (text) => void form.setFieldValue(name, text),
    onBlur: () => void form.setFieldTouched(name),
  });

  return (
    <>
      <Card>
        <Field
          label={t('profile.email')}
          hint={t('profile.emailHint')}
          icon="lock-closed-outline"
          value={email}
          readOnly
        />
        <Field
          {...field('displayName')}
          autoComplete="nickname"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phone.current?.focus()}
        />
        <Field
          {...field('phone')}
          ref={phone}
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => birthDate.current?.focus()}
        />
        <Field
          {...field('birthDate')}
          ref={birthDate}
          keyboardType={DATE_KEYPAD}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      {save.error ? <Notice tone="error" message={failureText(save.error)} /> : null}
      <Button
        label={submitLabel}
        busy={save.isBusy}
        busyLabel={t('profile.saving')}
        onPress={form.submitForm}
      />
    </>
  );
}
