import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  busy?: boolean;
  children?: ReactNode;
}

/** Asks before something that cannot be taken back. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button kind="plain" label={t('common.cancel')} onPress={sheet.onClose} />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
