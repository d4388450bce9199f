import type { NotificationKind } from '@genba/contract';
import type { IconName } from '@/components/base';
import type { Tone } from '@/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const urgentLook: Look = { icon: 'warning', tone: 'danger' };

export const kindLooks: Record<NotificationKind, Look> = {
  mention: { icon: 'at', tone: 'secondary' },
  assignment_update: { icon: 'clipboard', tone: 'primary' },
  approval: { icon: 'receipt', tone: 'success' },
};
