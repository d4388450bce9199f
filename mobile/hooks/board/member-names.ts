import { useTranslation } from 'react-i18next';
import { useAllRecords } from '@/hooks/data/records';

/** Names any member, also one who has left. */
export function useMemberNames(): (id: string) => string {
  const { t } = useTranslation();
  const members = useAllRecords('members', {}).data;
  return (id) => members?.find((member) => member.id === id)?.displayName ?? t('common.unknown');
}
