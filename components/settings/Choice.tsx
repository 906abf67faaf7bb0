import type { ReactElement } from 'react';
import { Labelled } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';

interface ChoiceProps<Value> {
  label: string;
  hint?: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled setting with a few fixed values. */
export function Choice<Value extends string>({
  label,
  hint,
  values,
  labelOf,
  ...chosen
}: ChoiceProps<Value>): ReactElement {
  return (
    <Labelled label={label} hint={hint}>
      <Segmented
        {...chosen}
        label={label}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
      />
    </Labelled>
  );
}
