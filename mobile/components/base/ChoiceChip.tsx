import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import type { Option } from './Segmented';
import { ChoiceSheet } from './Sheet';

interface ChoiceChipProps<Value> {
  title: string;
  /** What choosing none of the options is called. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter with several values, picked in a sheet. */
export function ChoiceChip<Value>({
  title,
  anyLabel,
  options,
  value,
  onChange,
}: ChoiceChipProps<Value>): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon="chevron-down"
        label={chosen?.label ?? title}
        selected={chosen !== undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet<Value | undefined>
          title={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
