import type { ComponentType, ReactNode } from 'react';
import { Label, SectionCard } from '@/components/base';

interface RowsCardProps<Item> {
  title: string;
  items: Item[];
  Row: ComponentType<{ item: Item }>;
  /** Without it, an empty card is left out. */
  empty?: string;
  /** With it, only the first few rows show. */
  onViewAll?: () => void;
  /** Under the rows. */
  children?: ReactNode;
}

const FIRST_FEW = 5;

export function RowsCard<Item extends { id: string }>(props: RowsCardProps<Item>): ReactNode {
  const { title, items, Row, empty, onViewAll, children } = props;
  if (items.length === 0 && !empty) return null;
  const shown = onViewAll ? items.slice(0, FIRST_FEW) : items;
  return (
    <SectionCard title={title} onViewAll={onViewAll}>
      {shown.map((item) => (
        <Row key={item.id} item={item} />
      ))}
      {items.length === 0 && <Label variant="detail">{empty}</Label>}
      {children}
    </SectionCard>
  );
}
