import {
  addDays,
  limits,
  repairPriorities,
  upcomingMoveWindow,
  type Home,
  type Resource,
  type User,
} from '@genba/contract';
import { countRows } from '../../db/count';
import type { Remembered } from '../../scope/remembered';
import { todayOf, type Reader } from '../../scope/scope';
import { countApplications, listApplications } from '../cases/applications';
import { countMoveOuts, listMoveOuts } from '../cases/move-outs';
import { listEvents } from '../events/queries';
import { countRenewals } from '../renewals/service';

const MOVES_SHOWN = 5;

function countRepairs({ db }: Reader, leastPriority: number): Promise<number> {
  return countRows(db.selectFrom('repairs').where('priority', '>=', leastPriority));
}

export async function readHome(reader: Reader<User>, counts: Remembered<number>): Promise<Home> {
  const today = todayOf(reader);
  const ownDays = { from: today, to: addDays(today, 1), assigneeIds: [reader.user.id] };
  const moves = { ...upcomingMoveWindow(today), open: true, limit: MOVES_SHOWN };

  // Counting takes longer the larger the company, so each count is kept until its list changes.
  const memory = await counts.open(reader);
  async function counted(
    name: string,
    list: Resource,
    count: () => Promise<number>,
  ): Promise<number> {
    const value = memory.get(today + name) ?? (await count());
    memory.set(today + name, value, [list]);
    return value;
  }

  const [openRepairs, urgentRepairs, applications, renewals, moveIns, moveOuts] = await Promise.all(
    [
      counted('open', 'repairs', () => countRepairs(reader, repairPriorities.open)),
      counted('urgent', 'repairs', () => countRepairs(reader, repairPriorities.urgent)),
      counted('waiting', 'applications', () => countApplications(reader, { needsAction: true })),
      counted('due', 'renewals', () => countRenewals(reader)),
      counted('in', 'applications', () => countApplications(reader, moves)),
      counted('out', 'move-outs', () => countMoveOuts(reader, moves)),
    ],
  );
  const [events, soonestIn, soonestOut] = await Promise.all([
    listEvents(reader, { ...ownDays, limit: limits.pageSize }),
    listApplications(reader, moves),
    listMoveOuts(reader, moves),
  ]);
  return {
    today,
    counts: { openRepairs, applications, renewals },
    urgentRepairs,
    events: events.items,
    moveIns: soonestIn.items,
    moveOuts: soonestOut.items,
    moveCounts: { moveIns, moveOuts },
  };
}
