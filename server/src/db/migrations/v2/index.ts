import { documentChanges } from './documents';
import { importChanges } from './imports';
import { repairChanges } from './repairs';
import { syncChanges } from './sync';
import { visitChanges } from './visits';

export const version2: string[] = [
  ...repairChanges,
  ...visitChanges,
  ...documentChanges,
  ...importChanges,
  ...syncChanges,
];
