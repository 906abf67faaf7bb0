import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { useLayout } from './layout';

interface ChoiceGridProps {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: number; label: string; spokenLabel?: string }[];
  value: number | null;
  onChange: (value: number) => void;
  /** Halved when the text is large. */
  columns: number;
}

/** One choice among many short ones, in even columns. */
export function ChoiceGrid({ label, options, value, onChange, columns }: ChoiceGridProps): ReactElement {
  const perRow = useLayout().cramped ? Math.ceil(columns / 2) : columns;
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {options.map(({ value: own, ...chip }) => (
        <View key={own} className="p-0.5" style={{ width: `${Math.floor(10_000 / perRow) / 100}%` }}>
          <Chip {...chip} selected={own === value} onPress={() => onChange(own)} className="px-0" />
        </View>
      ))}
    </View>
  );
}
