import type { InboxItem, NotificationKind } from '@genba/contract';
import type { IconName } from '@/components/base';
import type { Tone } from '@/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

const urgentLook: Look = { icon: 'warning', tone: 'danger' };
/** For a kind that a newer server has added. */
const plainLook: Look = { icon: 'notifications', tone: 'neutral' };

export const kindLooks: Record<NotificationKind, Look> = {
  mention: { icon: 'at', tone: 'secondary' },
  assignment_update: { icon: 'clipboard', tone: 'primary' },
  approval: { icon: 'receipt', tone: 'success' },
};

export function noticeIconOf({ kind, notice }: InboxItem): Look {
  return notice.reason === 'urgent_repair' ? urgentLook : (kindLooks[kind] ?? plainLook);
}
