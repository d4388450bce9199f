import type { Language } from '@genba/contract';
import { en } from './en';
import { ja } from './ja';

export type Wording = typeof en;

export const wordings: Record<Language, Wording> = { ja, en };
