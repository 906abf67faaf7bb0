import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Input, Labelled } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { parseCount } from '@/lib/sankalp';

interface CountFieldProps {
  label: string;
  /** As typed. */
  value: string;
  onChange: (typed: string) => void;
  max: number;
  error?: string;
}

/** A whole number that can be typed or stepped. */
export function CountField({ label, value, onChange, max, error }: CountFieldProps): ReactElement {
  const { t } = useTranslation();
  const count = parseCount(value) ?? 0;
  const step = (by: number): void => onChange(String(Math.min(max, count + by)));
  return (
    <Labelled label={label} error={error}>
      <View className="flex-row gap-2">
        <IconButton
          framed
          icon="remove"
          label={t('sankalp.form.less', { label })}
          disabled={count <= 1}
          onPress={() => step(-1)}
          className="w-12"
        />
        <Input
          label={label}
          value={value}
          onChangeText={onChange}
          invalid={error !== undefined}
          inputMode="numeric"
          selectTextOnFocus
          className="w-0 flex-1 text-center"
        />
        <IconButton
          framed
          icon="add"
          label={t('sankalp.form.more', { label })}
          disabled={count >= max}
          onPress={() => step(1)}
          className="w-12"
        />
      </View>
    </Labelled>
  );
}
