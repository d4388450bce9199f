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
import { countUnread } from '../notifications/inbox';
import { countRenewals } from '../renewals/service';
import { isStillManaged } from '../retired';

const MOVES_SHOWN = 5;

function countRepairs({ db }: Reader, leastPriority: number): Promise<number> {
  return countRows(
    db
      .selectFrom('repairs')
      .where('priority', '>=', leastPriority)
      .where(isStillManaged('repairs.propertyId')),
  );
}

export async function readHome(reader: Reader<User>): Promise<Home> {
  const today = todayOf(reader);
  const twoDays = { from: today, to: addDays(today, 1), limit: limits.pageSize };
  const moves = { ...upcomingMoveWindow(today), open: true, limit: MOVES_SHOWN };
  const [
    openRepairs,
    urgentRepairs,
    applications,
    renewals,
    longOverdueRenewals,
    unreadNotices,
    events,
    moveIns,
    soonestIn,
    moveOuts,
    soonestOut,
  ] = await Promise.all([
    countRepairs(reader, repairPriorities.open),
    countRepairs(reader, repairPriorities.urgent),
    countApplications(reader, { needsAction: true }),
    countRenewals(reader, {}),
    countRenewals(reader, { longOverdue: true }),
    countUnread(reader),
    listEvents(reader, { ...twoDays, openTo: reader.user.id }),
    countApplications(reader, moves),
    listApplications(reader, moves),
    countMoveOuts(reader, moves),
    listMoveOuts(reader, moves),
  ]);
  return {
    today,
    counts: { openRepairs, applications, renewals, longOverdueRenewals },
    urgentRepairs,
    unreadNotices,
    events: events.items,
    moveIns: soonestIn.items,
    moveOuts: soonestOut.items,
    moveCounts: { moveIns, moveOuts },
  };
}
