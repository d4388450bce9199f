import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/base';
import { useWorkspace } from '@/hooks/workspace';
import { showFailure } from '@/services/feedback';
import { isReplay } from '@/services/outbox/entries';

/** Tells the user that the server was restored, and what this phone did about it. */
export function RestoreNotice(): ReactNode {
  const { t } = useTranslation();
  const { ledger, recovery } = useWorkspace();
  const notice = useStore(recovery.notice, (state) => state.current);
  const left = useStore(
    ledger.state,
    ({ entries }) => entries.filter(({ steps }) => steps.some(isReplay)).length,
  );
  if (!notice) return null;
  if (left > 0) return <Banner text={t('outbox.restore.sending', { total: left })} />;
  const dismiss = (): void => void recovery.dismissNotice().catch(showFailure);
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      text={t('outbox.restore.sent', { total: notice.total })}
      action={{ label: t('common.close'), onPress: dismiss }}
    />
  );
}
