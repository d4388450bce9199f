import { describe, expect, it } from 'vitest';
import { worldForFile } from './support/suite';

const world = await worldForFile();

describe('properties', () => {
  it('count a leaving tenant as occupied and a coming one as vacant', async () => {
    const { sato, addProperty } = await world.addCompany();
    const statuses = [...Array(6).fill('occupied'), 'moving_out', 'moving_in', 'vacant', 'vacant'];
    const units = statuses.map((status, index) => ({ number: `${index}`, status }));
    const { id } = await addProperty({ units: [...units, { number: 'gone', archived: 1 }] });
    const { body } = await sato.get(`/properties/${id}`);
    expect(body).toMatchObject({ unitCount: 10, occupiedCount: 7, vacantCount: 3 });
  });

  it('page in natural order, without archived ones', async () => {
    const { sato, addProperties } = await world.addCompany();
    await addProperties([
      { code: 'A10' },
      { code: 'A2' },
      { code: 'A3', archived: 1 },
      { code: 'A1' },
    ]);
    const first = (await sato.get('/properties?limit=2')).body;
    const second = (await sato.get(`/properties?limit=2&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items].map(({ code }) => code)).toEqual(['A1', 'A2', 'A10']);
    expect(second.nextCursor).toBeNull();
  });

  it.each([
    ['cursor=nonsense', 'cursor'],
    ['limit=1001', 'limit'],
    ['assigneeId=%00', 'assigneeId'],
  ])('refuse %s, naming the field', async (query, field) => {
    const { sato } = await world.addCompany();
    const { status, headers, body } = await sato.get(`/properties?${query}`);
    expect(status).toBe(422);
    expect(headers.get('content-type')).toContain('application/problem+json');
    expect(body).toMatchObject({ code: 'invalid_input', errors: [{ field }] });
  });
});

describe('units', () => {
  it('keep leading zeros, and show an amount that was never given as unknown', async () => {
    const { sato, addProperty } = await world.addCompany();
    const { id } = await addProperty({
      units: [{ number: '0110' }, { number: '0102', rentYen: 0 }],
    });
    expect(await sato.list(`/units?propertyId=${id}`)).toMatchObject([
      { number: '0102', rentYen: 0 },
      { number: '0110', rentYen: null },
    ]);
  });
});

it('compresses each answer as it is, after another of the same length', async () => {
  const own = await world.addCompany();
  const accessNotes = 'x'.repeat(2000);
  const [first, second] = await own.addProperties([
    { code: 'A', accessNotes },
    { code: 'B', accessNotes },
  ]);
  const headers = { authorization: `Bearer ${own.sato.token}` };
  for (const { id } of [first, first, second, first]) {
    const answer = await fetch(`${world.url}/properties/${id}`, { headers });
    expect(answer.headers.get('content-encoding')).toBe('gzip');
    expect((await answer.json()).id).toBe(id);
  }
});
