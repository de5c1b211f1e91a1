import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../Field';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      icon="search"
      label={t('branches.search')}
      placeholder={t('branches.searchHint')}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
}
