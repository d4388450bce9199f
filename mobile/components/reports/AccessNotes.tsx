import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Label, Row } from '@/components/base';

/** How to get in, where it is needed: on a stop of the round, and on the report's form. */
export function AccessNotes({ notes }: { notes: string | null | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <Row role="group" aria-label={t('properties.accessNotes')} style={styles.notes}>
      <Icon name="key" size={18} color="textSoft" />
      <Label selectable variant="detail" color="text" style={styles.text}>
        {notes}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({ notes: { alignItems: 'flex-start' }, text: { flex: 1 } });
