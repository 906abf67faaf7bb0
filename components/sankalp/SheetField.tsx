import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Labelled } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface SheetFieldProps {
  label: string;
  value: string;
  icon: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
  testID: string;
}

/** Looks like a text field, and opens a sheet to choose its value. */
export function SheetField({ value, icon, onPress, testID, ...labelled }: SheetFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Labelled {...labelled}>
      <Touchable
        testID={testID}
        aria-label={t('sankalp.form.fieldSpoken', { label: labelled.label, value })}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-12 flex-row items-center gap-2 rounded-lg border bg-well px-3 py-2 ${labelled.error ? 'border-avoid' : 'border-outline'}`}
      >
        <Text className="flex-1">{value}</Text>
        <Icon name={icon} />
      </Touchable>
    </Labelled>
  );
}
