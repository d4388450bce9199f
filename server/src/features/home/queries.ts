import {
  addDays,
  limits,
  repairPriorities,
  upcomingMoveWindow,
  type Home,
  type User,
} from '@genba/contract';
import { countRows } from '../../db/count';
import { todayOf, type Reader } from '../../scope/scope';
import { countApplications, listApplications } from '../cases/applications';
import { countMoveOuts, listMoveOuts } from '../cases/move-outs';
import { listEvents } from '../events/queries';
import { countRenewals } from '../renewals/service';

const MOVES_SHOWN = 5;

function countRepairs({ db }: Reader, leastPriority: number): Promise<number> {
  return countRows(db.selectFrom('repairs').where('priority', '>=', leastPriority));
}

export async function readHome(reader: Reader<User>): Promise<Home> {
  const today = todayOf(reader);
  const ownDays = { from: today, to: addDays(today, 1), assigneeIds: [reader.user.id] };
  const moves = { ...upcomingMoveWindow(today), open: true, limit: MOVES_SHOWN };
  const [openRepairs, urgentRepairs, applications, renewals, moveIns, moveOuts] = await Promise.all(
    [
      countRepairs(reader, repairPriorities.open),
      countRepairs(reader, repairPriorities.urgent),
      countApplications(reader, { needsAction: true }),
      countRenewals(reader),
      countApplications(reader, moves),
      countMoveOuts(reader, moves),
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
