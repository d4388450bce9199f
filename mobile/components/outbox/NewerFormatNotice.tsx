import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/base';
import { useWorkspace } from '@/hooks/workspace';

/** Tells of stored work that this version of the app cannot read. */
export function NewerFormatNotice(): ReactNode {
  const { t } = useTranslation();
  const { ledger, drafts } = useWorkspace();
  const inOutbox = useStore(ledger.state, (state) => state.unreadable);
  const inDrafts = useStore(drafts.state, (state) => state.unreadable);
  return inOutbox + inDrafts > 0 && <Banner text={t('outbox.newerFormat')} />;
}
