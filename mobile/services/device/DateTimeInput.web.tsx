import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  style,
}: DateTimeInputProps): ReactNode {
  const { color, backgroundColor, borderRadius, fontSize, padding } = style as Record<
    string,
    string
  >;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const look = { color, backgroundColor, borderRadius, fontSize, padding, colorScheme };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ ...look, border: 0, minWidth: 0, fontFamily: 'system-ui, sans-serif' }}
    />
  );
}
