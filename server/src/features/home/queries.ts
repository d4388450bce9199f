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
import { recall, type Remembered } from '../../scope/remembered';
import { todayOf, type Reader } from '../../scope/scope';
import { countApplications, listApplications } from '../cases/applications';
import { countMoveOuts, listMoveOuts } from '../cases/move-outs';
import { listEvents } from '../events/queries';
import { countRenewals } from '../renewals/service';

const MOVES_SHOWN = 5;

function countRepairs({ db }: Reader, leastPriority: number): Promise<number> {
  return countRows(db.selectFrom('repairs').where('priority', '>=', leastPriority));
}

export async function readHome(
  reader: Reader<User>,
  remembered: Remembered<Promise<unknown>>,
): Promise<Home> {
  const today = todayOf(reader);
  const ownDays = { from: today, to: addDays(today, 1), assigneeIds: [reader.user.id] };
  const moves = { ...upcomingMoveWindow(today), open: true, limit: MOVES_SHOWN };

  // All but the events are the same for everyone, and are kept until their list changes.
  const memory = await remembered.open(reader);
  const shared = <Part>(list: Resource, read: () => Promise<Part>): Promise<Part> =>
    recall(memory, `${list} ${today}`, [list, 'members'], read);

  const [
    [openRepairs, urgentRepairs],
    [applications, moveIns, soonestIn],
    [moveOuts, soonestOut],
    renewals,
    events,
  ] = await Promise.all([
    shared('repairs', () =>
      Promise.all([
        countRepairs(reader, repairPriorities.open),
        countRepairs(reader, repairPriorities.urgent),
      ]),
    ),
    shared('applications', () =>
      Promise.all([
        countApplications(reader, { needsAction: true }),
        countApplications(reader, moves),
        listApplications(reader, moves),
      ]),
    ),
    shared('move-outs', () =>
      Promise.all([countMoveOuts(reader, moves), listMoveOuts(reader, moves)]),
    ),
    shared('renewals', () => countRenewals(reader)),
    listEvents(reader, { ...ownDays, limit: limits.pageSize }),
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
