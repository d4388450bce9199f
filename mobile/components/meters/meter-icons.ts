import type { MeterType } from '@genba/contract';
import type { IconName } from '@/components/base';

export const meterIcons: Record<MeterType, IconName> = {
  water: 'water',
  electric: 'flash',
  gas: 'flame',
};
