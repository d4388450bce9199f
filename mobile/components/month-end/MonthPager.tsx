import { addMonths, monthOf } from '@genba/contract';
import type { ReactNode } from 'react';
import { Pager } from '@/components/base';
import { useFormats, useToday } from '@/hooks/formats';

interface MonthPagerProps {
  month: string;
  onChange: (month: string) => void;
}

/** Steps through the months up to the running one. */
export function MonthPager({ month, onChange }: MonthPagerProps): ReactNode {
  const format = useFormats();
  const running = monthOf(useToday());
  return (
    <Pager
      title={format.month(month)}
      isLast={month >= running}
      onStep={(by) => onChange(addMonths(month, by))}
    />
  );
}
