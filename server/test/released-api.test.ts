// A 0.1.0 phone checks each answer strictly, and sends only what 0.1.0's reference describes.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { API_VERSION } from '@genba/contract';
import { expect, it } from 'vitest';
import { worldForFile } from './support/suite';

const { anonymous } = await worldForFile();
const sample = readFileSync(new URL('stored-formats/api-v1.json.gz', import.meta.url));
const released = JSON.parse(gunzipSync(sample).toString()).paths;
const current = (await anonymous.get('/openapi.json')).body.paths;

/** A schema's alternatives, one for each JSON type. */
function alternativesOf(schema) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return options.flatMap(alternativesOf);
  return [schema.type].flat().map((type) => ({ ...schema, type }));
}

/** Whatever the writer's schema allows and the reader's does not. */
function* misfits(writer, reader, path) {
  const accepted = alternativesOf(reader);
  if (accepted.some(({ type }) => type === undefined)) return;
  for (const written of alternativesOf(writer)) {
    const types = written.type === 'integer' ? ['integer', 'number'] : [written.type];
    const read = accepted.find(({ type }) => types.includes(type));
    if (!read) {
      yield `${path} may be ${written.type}`;
      continue;
    }
    for (const value of read.enum ? (written.enum ?? ['any text']) : []) {
      if (!read.enum.includes(value)) yield `${path} may be "${value}"`;
    }
    for (const name of read.required ?? []) {
      if (!written.required?.includes(name)) yield `${path}.${name} may be absent`;
    }
    for (const [name, field] of Object.entries(written.properties ?? {})) {
      if (read.properties?.[name]) yield* misfits(field, read.properties[name], `${path}.${name}`);
    }
    if (written.items && read.items) yield* misfits(written.items, read.items, `${path}[]`);
  }
}

const bodyOf = (message) => Object.values(message?.content ?? {})[0]?.schema;
const queryOf = ({ parameters = [] }) => ({
  type: 'object',
  properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  required: parameters.filter(({ required }) => required).map(({ name }) => name),
});

function* breaksOf(before, now, route) {
  if (!now) return yield `${route} is gone`;
  yield* misfits(queryOf(before), queryOf(now), `${route} query`);
  yield* misfits(bodyOf(before.requestBody) ?? {}, bodyOf(now.requestBody) ?? {}, `${route} body`);
  for (const status of [200, 201]) {
    const expected = bodyOf(before.responses[status]);
    if (expected) yield* misfits(bodyOf(now.responses[status]) ?? {}, expected, `${route} answer`);
  }
}

it('takes all that a 0.1.0 phone sends, and answers with nothing that it cannot read', () => {
  const breaks = Object.entries(released)
    .filter(([path]) => !path.startsWith('/back-office'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).flatMap(([method, before]) => [
        ...breaksOf(before, current[path]?.[method], `${method} ${path}`),
      ]),
    );
  expect([...new Set(breaks)]).toEqual([]);
});

it.each(['/health', '/me', '/no-such-route'])(
  'states its version in answer to %s',
  async (path) => {
    const { headers } = await anonymous.get(path);
    expect(headers.get('genba-api-version')).toBe(String(API_VERSION));
    expect(headers.get('genba-oldest-api-version')).toBe('1');
  },
);
