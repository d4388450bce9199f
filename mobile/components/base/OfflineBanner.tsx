import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormats } from '@/hooks/formats';
import { useOnline, useWorkspace, WorkspaceContext } from '@/hooks/workspace';
import { Banner } from './Banner';

function SignedInBanner(): ReactNode {
  const { t } = useTranslation();
  const { api, records, refresher } = useWorkspace();
  const format = useFormats();
  const mismatch = useStore(api.versions, (versions) => versions.mismatch);
  const hasFailed = useStore(refresher.failure, ({ error }) => error !== null);
  const online = useOnline();
  const isBehind = !online || hasFailed || Boolean(mismatch);
  const syncedAt = useStore(records.store.state, (state) => (isBehind ? state.syncedAt : null));
  if (!isBehind) return null;
  const retry = { label: t('common.retry'), onPress: () => void refresher.now() };
  if (online) {
    const reason = mismatch ? t(`failures.${mismatch}`) : t('common.notRefreshed');
    const text = syncedAt
      ? t('common.withLastUpdate', { reason, time: format.moment(syncedAt) })
      : reason;
    return <Banner icon="sync-circle" text={text} action={retry} />;
  }
  return (
    <Banner
      icon="cloud-offline"
      text={
        syncedAt ? t('common.offlineSince', { time: format.moment(syncedAt) }) : t('common.offline')
      }
      action={retry}
    />
  );
}

export function OfflineBanner(): ReactNode {
  return use(WorkspaceContext) && <SignedInBanner />;
}
