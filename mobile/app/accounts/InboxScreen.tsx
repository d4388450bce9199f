import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, RecordList } from '@/components/base';
import { InboxRow } from '@/components/inbox/InboxRow';
import { useInbox, useMarkAllRead } from '@/hooks/inbox/inbox';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const { markAllRead, busy } = useMarkAllRead();
  return (
    <Page
      body="list"
      title={t('inbox.title')}
      footer={
        inbox.data?.some(({ read }) => !read) && (
          <Button
            grow
            variant="outline"
            icon="checkmark-done"
            label={t('inbox.markAllRead')}
            busy={busy}
            onPress={markAllRead}
          />
        )
      }
    >
      <RecordList
        list={inbox}
        Row={InboxRow}
        empty={{ icon: 'notifications', text: t('inbox.none'), hint: t('inbox.noneHint') }}
      />
    </Page>
  );
}
