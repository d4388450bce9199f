import { expect, it } from 'vitest';
import { z } from 'zod';
import { pageOf } from './fields';
import { resources } from './resources';
import { receiptFor, tolerant } from './tolerant';
import { versionMismatch } from './versions';

const record = z.strictObject({
  id: z.string(),
  status: z.enum(['open', 'closed']),
  payer: z.enum(['owner']).nullable(),
  marks: z.array(z.object({ tool: z.enum(['pen']).optional() })).default([]),
});

it('keeps unknown choices, drops unknown fields, and reads an absent nullable field as null', () => {
  const items = [{ id: 'a', status: 'on_hold', marks: [{ tool: 'blur' }], colour: 'red' }];
  expect(tolerant(pageOf(record)).parse({ items }).items).toEqual([
    { id: 'a', status: 'on_hold', payer: null, marks: [{ tool: 'blur' }] },
  ]);
  expect(pageOf(record).safeParse({ items, nextCursor: null }).success).toBe(false);
});

it.each(['<html>', {}, { id: 'a', status: 3 }])('still refuses %j', (answer) => {
  expect(tolerant(record).safeParse(answer).success).toBe(false);
});

it.each(Object.entries(resources))('leaves no closed choice in %s', (_name, resource) => {
  const described = z.toJSONSchema(tolerant<unknown>(resource.record), { io: 'input' });
  expect(JSON.stringify(described)).not.toContain('"enum"');
});

it('takes any answer that names the id as proof of a write, and no other', () => {
  const receipt = tolerant(receiptFor(record, 'a'));
  expect(receipt.parse({ id: 'a', status: 'on_hold' })).toMatchObject({ status: 'on_hold' });
  expect(receipt.parse({ id: 'a', status: { code: 1 } })).toBeNull();
  expect(receipt.safeParse({ id: 'b', status: 'open' }).success).toBe(false);
});

it.each([
  [{}, 'server_too_old'],
  [{ 'genba-api-version': '2', 'genba-oldest-api-version': '1' }, null],
  [{ 'genba-api-version': '99', 'genba-oldest-api-version': '2' }, null],
  [{ 'genba-api-version': '99', 'genba-oldest-api-version': '98' }, 'app_too_old'],
])('judges a server that states %j as %s', (headers, verdict) => {
  expect(versionMismatch(headers)).toBe(verdict);
});
