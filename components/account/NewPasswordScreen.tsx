import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { StackScreen } from '@/components/ui/StackScreen';
import { passwordSchema } from '@/lib/contract';
import { resetPassword } from '@/lib/state/account';
import { PasswordField } from './PasswordField';
import { ProblemNotice } from './ProblemNotice';
import { useAction } from './use-action';
import { useChecked } from './use-checked';

/** Where the link in the reset mail leads. */
export function NewPasswordScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const password = useChecked(passwordSchema);
  const action = useAction();
  const [changed, setChanged] = useState(false);
  const title = t('account.reset.title');

  async function save(): Promise<void> {
    const secret = password.check();
    if (secret !== null && (await action.run(() => resetPassword(token, secret)))?.ok) setChanged(true);
  }

  if (changed) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="checkmark-circle-outline"
          message={t('account.reset.done')}
          action={{ label: t('account.mode.signIn'), onPress: () => router.replace('/sign-in') }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      footer={
        <>
          <ProblemNotice problem={action.problem} />
          {action.problem === 'invalid_reset_token' ? (
            <Button
              kind="action"
              label={t('account.reset.newLink')}
              onPress={() => router.replace('/reset-password')}
            />
          ) : (
            <Button
              testID="submit"
              kind="action"
              label={t('account.reset.save')}
              busy={action.busy}
              onPress={save}
            />
          )}
        </>
      }
    >
      <Page reading>
        <PasswordField {...password.field} isNew onSubmitEditing={save} />
      </Page>
    </StackScreen>
  );
}
