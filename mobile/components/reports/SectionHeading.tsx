import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/base';
import { space } from '@/theme';

interface SectionHeadingProps {
  items: readonly { section?: string }[];
  index: number;
}

/** Names a checklist's section above its first item. */
export function SectionHeading({ items, index }: SectionHeadingProps): ReactNode {
  const section = items[index]?.section;
  if (!section || section === items[index - 1]?.section) return null;
  return (
    <Label role="heading" aria-level={2} variant="detail" bold style={styles.heading}>
      {section}
    </Label>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.xs } });
