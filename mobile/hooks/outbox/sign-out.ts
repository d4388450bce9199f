import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/hooks/workspace';
import { confirm, showFailure } from '@/services/feedback';
import { signOut } from '@/services/session/session';

/** Signs out, and warns first when work is unsent. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const workspace = useWorkspace();

  async function warnAndSignOut(): Promise<void> {
    const total = workspace.ledger.entries.length + workspace.ledger.state.getState().unreadable;
    const warning = {
      title: t('outbox.signOut.question'),
      message: t('outbox.signOut.warning', { total }),
      action: t('outbox.signOut.anyway'),
      destructive: true,
    };
    if (total === 0 || (await confirm(warning))) await signOut(workspace);
  }
  return () => void warnAndSignOut().catch(showFailure);
}
