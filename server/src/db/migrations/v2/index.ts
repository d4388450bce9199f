import type { MigrationStep } from '../ddl';
import { correctionChanges } from './corrections';
import { documentChanges } from './documents';
import { importChanges } from './imports';
import { recoveryChanges } from './recovery';
import { repairChanges } from './repairs';
import { syncChanges } from './sync';
import { visitChanges } from './visits';

export const version2: MigrationStep[] = [
  ...repairChanges,
  ...correctionChanges,
  ...visitChanges,
  ...documentChanges,
  ...importChanges,
  ...syncChanges,
  ...recoveryChanges,
];
