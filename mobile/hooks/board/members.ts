import type { User } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useActiveMembers } from '@/hooks/data/directory';
import { useAllRecords } from '@/hooks/data/records';
import { useAccount } from '@/hooks/workspace';

export function useTeammates(): User[] {
  const { user } = useAccount();
  return useActiveMembers().filter(({ id }) => id !== user.id);
}

/** Names any member, also one who has left. */
export function useMemberNames(): (id: string) => string {
  const { t } = useTranslation();
  const members = useAllRecords('members', {}).data;
  return (id) => members?.find((member) => member.id === id)?.displayName ?? t('common.unknown');
}
