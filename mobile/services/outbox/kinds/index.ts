import type { Resource } from '@genba/contract';
import { comment } from './comment';
import type { KindDefinition } from './definition';
import { photo } from './photo';
import { reading } from './reading';
import { repair } from './repair';
import { report } from './report';
import { toggle } from './toggle';
import { withdrawal } from './withdrawal';

/** These names are stored with each step, so one is never changed. */
const kinds = { comment, photo, reading, repair, report, toggle, withdrawal };

export type StepKind = keyof typeof kinds;
export type Payloads = { [Kind in StepKind]: Parameters<(typeof kinds)[Kind]['send']>[0] };

/** One request to make. Its id is its payload's. */
export type Intent<Kind extends StepKind = StepKind> = {
  [One in Kind]: { kind: One; payload: Payloads[One] };
}[Kind];

/** The definition of an intent's kind. Call it only with that intent's payload. */
export function kindOf({ kind }: Intent): KindDefinition<Intent['payload'], Resource> {
  return kinds[kind] as KindDefinition<Intent['payload'], Resource>;
}

export const needOf = (intent: Intent): string | null => kindOf(intent).needs(intent.payload);
export const laneOf = (intent: Intent): string | null => kindOf(intent).lane(intent.payload);
