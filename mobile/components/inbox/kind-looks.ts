import type { NotificationKind } from '@genba/contract';
import type { IconName } from '@/components/base';
import type { Tone } from '@/theme';

export const kindLooks: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  mention: { icon: 'at', tone: 'secondary' },
  assignment_update: { icon: 'clipboard', tone: 'primary' },
  approval: { icon: 'checkmark-done', tone: 'success' },
};
