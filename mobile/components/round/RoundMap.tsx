import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedMap } from '@/components/properties/PinnedMap';
import { isDoneToday, type Visit } from '@/services/selectors/visits';
import { space } from '@/theme';

export function RoundMap({ visits }: { visits: Visit[] }): ReactNode {
  const marks = new Map<string, { number: number; isDone: boolean }>();
  for (const [index, visit] of visits.entries()) {
    // A building with two stops shows the first that is still to do.
    if (marks.get(visit.property.id)?.isDone === false) continue;
    marks.set(visit.property.id, { number: index + 1, isDone: isDoneToday(visit) });
  }
  const properties = [...new Set(visits.map(({ property }) => property))];
  return (
    <View style={styles.page}>
      <PinnedMap properties={properties} subject="round" marks={marks} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
