import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormats } from '@/hooks/formats';
import { useOnline, useWorkspace, WorkspaceContext } from '@/hooks/workspace';
import { Banner } from './Banner';

function SignedInBanner(): ReactNode {
  const { t } = useTranslation();
  const { cache, refresher } = useWorkspace();
  const syncedAt = useStore(cache.freshness.state, (state) => state.syncedAt);
  const format = useFormats();
  if (useOnline()) return null;
  return (
    <Banner
      icon="cloud-offline"
      text={
        syncedAt ? t('common.offlineSince', { time: format.moment(syncedAt) }) : t('common.offline')
      }
      action={{ label: t('common.retry'), onPress: () => void refresher.now() }}
    />
  );
}

export function OfflineBanner(): ReactNode {
  return use(WorkspaceContext) && <SignedInBanner />;
}
