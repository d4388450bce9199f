import type { ComponentType } from 'react';
import type { ScreenProps } from '@/hooks/navigation';
import type { StackParams } from '@/utils/routes';

/** One area's screens, under their route names. */
export type ScreenTable = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
