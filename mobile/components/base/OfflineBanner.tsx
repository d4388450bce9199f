import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormats } from '@/hooks/formats';
import { useOnline, useWorkspace, WorkspaceContext } from '@/hooks/workspace';
import { Banner } from './Banner';

function SignedInBanner(): ReactNode {
  const { t } = useTranslation();
  const { api, cache, refresher } = useWorkspace();
  const syncedAt = useStore(cache.freshness.state, (state) => state.syncedAt);
  const format = useFormats();
  const mismatch = useStore(api.versions, (versions) => versions.mismatch);
  const online = useOnline();
  const retry = { label: t('common.retry'), onPress: () => void refresher.now() };
  if (online && mismatch) {
    const reason = t(`failures.${mismatch}`);
    const text = syncedAt
      ? t('common.withLastUpdate', { reason, time: format.moment(syncedAt) })
      : reason;
    return <Banner icon="sync-circle" text={text} action={retry} />;
  }
  if (online) return null;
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
