import { expect, it } from 'vitest';
import { Ledger } from '@/services/outbox/ledger';
import { Hardware } from './hardware';

const placeAt = (propertyId) => ({
  propertyId,
  propertyCode: propertyId,
  propertyName: propertyId,
});
const reportAt = (propertyId) => ({
  kind: 'report',
  payload: { id: 'report', propertyId, checklist: [{ id: 'lights' }, { id: 'roof' }] },
});
const repairAt = (propertyId, fields) => ({
  kind: 'repair',
  payload: {
    id: 'repair',
    propertyId,
    unitId: 'unit',
    reportId: 'report',
    reportItemId: 'lights',
    ...fields,
  },
});
const addedTo = (kind, parentId) => ({
  kind,
  payload: { id: `${kind} on ${parentId}`, parentId, file: `${parentId}.jpg` },
});

/** An unsent report, its two repairs, and what was added to them afterwards. */
async function unsentVisit() {
  const { workStorage: storage, openShelf, siblings } = new Hardware().boot();
  const now = () => new Date().toISOString();
  const ledger = new Ledger({ owner: 'sato', storage, files: openShelf('sato'), siblings, now });
  const intents = [
    repairAt('A', { id: 'filed ahead', reportId: null, reportItemId: 'roof' }),
    reportAt('A'),
    repairAt('A'),
    ...['report', 'repair'].flatMap((id) => [addedTo('comment', id), addedTo('photo', id)]),
    { kind: 'repairChange', payload: { id: 'change', repairId: 'repair' } },
  ];
  for (const intent of intents) await ledger.add([intent], placeAt('A'));
  const payloadOf = (id) => ledger.entries.find((entry) => entry.id === id).steps[0].payload;
  return { ledger, payloadOf, ids: () => ledger.entries.map(({ id }) => id) };
}

it('withdraws what was added to a record with it, but not a repair that it started', async () => {
  const { ledger, payloadOf, ids } = await unsentVisit();
  await ledger.discard('report');
  expect(ids()).toEqual([
    'filed ahead',
    'repair',
    'comment on repair',
    'photo on repair',
    'change',
  ]);
  expect(payloadOf('repair')).toMatchObject({ reportId: null, reportItemId: null });
  await ledger.discard('repair');
  expect(ids()).toEqual(['filed ahead']);
});

it('moves a report to another building with its repairs and all that was added', async () => {
  const { ledger, payloadOf } = await unsentVisit();
  await ledger.correct([reportAt('B')], placeAt('B'));
  expect(payloadOf('repair')).toMatchObject({ propertyId: 'B', unitId: null, reportId: 'report' });
  expect(payloadOf('filed ahead')).toMatchObject({ propertyId: 'B', reportItemId: 'roof' });
  expect(new Set(ledger.entries.map(({ place }) => place.propertyId))).toEqual(new Set(['B']));
});

it('takes a repair that moves to another building out of its report', async () => {
  const { ledger, payloadOf } = await unsentVisit();
  await ledger.correct([repairAt('A', { description: 'Reworded' })], placeAt('A'));
  expect(payloadOf('repair').reportId).toBe('report');
  await ledger.correct([repairAt('B')], placeAt('B'));
  expect(payloadOf('repair')).toMatchObject({
    propertyId: 'B',
    reportId: null,
    reportItemId: null,
  });
  expect(payloadOf('report').propertyId).toBe('A');
});
