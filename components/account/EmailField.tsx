import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import type { Checked } from './use-checked';

export function EmailField(props: Checked['field'] & { onSubmitEditing: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      {...props}
      testID="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
