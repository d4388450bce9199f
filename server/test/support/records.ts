import { randomUUID } from 'node:crypto';
import { toScaledValue } from '@genba/contract';
import { getApplication } from '../../src/features/cases/applications';
import { getMoveOut } from '../../src/features/cases/move-outs';
import { getEvent } from '../../src/features/events/queries';
import { getReading } from '../../src/features/meters/queries';
import { todayOf } from '../../src/scope/scope';

// Records that only the back office can make. Each helper takes a company of `world.addCompany()`,
// stores the record, publishes the change and returns the record as the API shows it.

const newCode = () => randomUUID().slice(0, 8);

/** Tells phones of rows that a test wrote itself, as an import does. */
export function publishStored(write, kind, records) {
  write.publish({ type: 'import.stored', id: '', many: { kind, records }, forOffice: false });
}

function store(company, { table, resource, load }, row, storeChildren?) {
  return company.scope.write(async (write) => {
    const id = randomUUID();
    await write.db
      .insertInto(table)
      .values({ ...row, id })
      .execute();
    await storeChildren?.(write, id);
    publishStored(write, resource, [{ ...row, id }]);
    return load(write, id);
  });
}

/** A task is its title, or `{title, doneAt, doneBy}` for one that is already done. */
function addCase(company, kind, unit, { tasks = ['契約書の締結', '鍵の引渡し'], ...fields }) {
  const row = { code: newCode(), propertyId: unit.propertyId, unitId: unit.id, ...fields };
  return store(company, kind, row, async (write, parentId) => {
    const rows = tasks.map((task, index) => {
      const { title = task, doneAt = null, doneBy = null } = task;
      const place = { parentType: kind.parentType, parentId, order: index + 1 };
      return { id: randomUUID(), ...place, title, doneAt, doneBy, toggledAt: doneAt };
    });
    if (rows.length > 0) await write.db.insertInto('tasks').values(rows).execute();
  });
}

export function addApplication(company, unit, fields = {}) {
  const kind = {
    table: 'applications',
    parentType: 'application',
    resource: 'applications',
    load: getApplication,
  };
  const moveInDate = todayOf(company.scope);
  const defaults = { applicantLabel: '山田 様', status: 'contracted', moveInDate };
  return addCase(company, kind, unit, { ...defaults, ...fields });
}

export function addMoveOut(company, unit, fields = {}) {
  const kind = {
    table: 'moveOuts',
    parentType: 'moveout',
    resource: 'move-outs',
    load: getMoveOut,
  };
  const defaults = { status: 'scheduled', moveOutDate: todayOf(company.scope) };
  return addCase(company, kind, unit, { ...defaults, ...fields });
}

/** A reading from before the app was used, which has no photo and no reader. */
export function addEarlierReading(company, unit, { value, ...fields }) {
  const kind = { table: 'meterReadings', resource: 'meter-readings', load: getReading };
  return store(company, kind, {
    propertyId: unit.propertyId,
    unitId: unit.id,
    meterType: 'water',
    replaced: 0,
    scaledValue: toScaledValue(value),
    readAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  });
}

/** An event with no creator. Give `start` and `end` in UTC, as `toISOString` writes them. */
export function addOfficeEvent(company, fields) {
  const kind = { table: 'events', resource: 'events', load: getEvent };
  const defaults = { code: newCode(), title: '消防点検', allDay: 0, description: '' };
  return store(company, kind, { ...defaults, ...fields });
}
