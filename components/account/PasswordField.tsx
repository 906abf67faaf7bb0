import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Input, Labelled } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { LIMITS } from '@/lib/contract';
import type { Checked } from './use-checked';

type PasswordFieldProps = Checked['field'] & {
  /** The user is choosing one, not recalling it. */
  isNew?: boolean;
  onSubmitEditing: () => void;
  ref?: Ref<TextInput>;
};

export function PasswordField({ isNew, error, ...input }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const label = isNew ? t('account.newPassword') : t('account.password');
  return (
    <Labelled
      label={label}
      error={error}
      hint={isNew ? t('account.passwordHint', { least: LIMITS.passwordMin }) : undefined}
    >
      <View className="justify-center">
        <Input
          {...input}
          testID="password"
          label={label}
          invalid={error !== undefined}
          secureTextEntry={!shown}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          className="pr-12"
        />
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setShown(!shown)}
          className="absolute right-0.5"
        />
      </View>
    </Labelled>
  );
}
