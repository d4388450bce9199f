import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/base';
import { useHasNews } from '@/hooks/inbox/record-notices';

/** Marks the row of a record that has unread notices. */
export function NewsBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    useHasNews(recordId) && <Badge icon="notifications" tone="primary" label={t('inbox.hasNews')} />
  );
}
