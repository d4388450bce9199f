import { randomUUID } from 'node:crypto';
import { SMALL_PHOTO } from './furnished';
import { worldForFile } from './suite';

/**
 * A server, with each of its routes as `{name, method, url, forOffice, input, slots}`. `input` is a
 * JSON schema of `{path, query, body, form}`, and a slot is the way to one value in it.
 */
export async function worldWithRoutes() {
  const registered = [];
  const world = await worldForFile({
    extend: (api) => api.addHook('onRoute', (route) => void registered.push(route)),
  });
  const { paths } = world.app.swagger();
  const routes = registered.flatMap(({ method: methods, url }) =>
    [methods].flat().map((method) => {
      const documented = paths[url.replace(/:(\w+)/g, '{$1}')];
      const input = inputOf(documented?.[method === 'HEAD' ? 'get' : method.toLowerCase()]);
      const forOffice = url.startsWith('/back-office/');
      return { name: `${method} ${url}`, method, url, forOffice, input, slots: slotsOf(input) };
    }),
  );
  return { world, routes };
}

function inputOf({ parameters = [], requestBody } = {}) {
  const part = (place) => {
    const given = parameters.filter((parameter) => parameter.in === place);
    return {
      properties: Object.fromEntries(given.map(({ name, schema }) => [name, schema])),
      required: given.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const form = requestBody?.content['multipart/form-data']?.schema;
  const body = requestBody?.content['application/json']?.schema;
  return {
    properties: {
      path: part('path'),
      query: part('query'),
      ...(form ? { form } : body && { body }),
    },
    required: ['path', 'query', 'form', 'body'],
  };
}

const firstChoice = (schema) => (schema.anyOf ? firstChoice(schema.anyOf[0]) : schema);
const itemOf = (schema) => schema.prefixItems?.[0] ?? schema.items;

function slotsOf(given, way = []) {
  const schema = firstChoice(given);
  const inner = itemOf(schema) ? { 0: itemOf(schema) } : (schema.properties ?? {});
  const name = way.findLast((step) => step !== '0');
  return [
    ...(way.length > 1 ? [{ way, name, schema, label: way.join('.') }] : []),
    ...Object.entries(inner).flatMap(([key, child]) => slotsOf(child, [...way, key])),
  ];
}

export const holdsId = ({ way, name, schema }) =>
  schema.format === 'uuid' || (way[0] === 'path' && /id$/i.test(name));

const listOfParent = {
  report: 'reports',
  repair: 'repairs',
  post: 'posts',
  meter: 'meter-readings',
  application: 'applications',
  moveout: 'move-outs',
};

/** The list that an id belongs to, going by its name. Undefined when the name does not tell. */
export function listOf(route, { way, name }, ids, parentType) {
  if (name === 'parentId') return listOfParent[parentType];
  if (/^(assignee|author|mention|user)/.test(name)) return 'members';
  const segments = route.url.replace(/^(\/back-office)?\//, '').split('/');
  const stem = /^ids?$/.test(name)
    ? segments[way[0] === 'path' ? segments.indexOf(':id') - 1 : 0].replace('media', 'photo')
    : name.replace(/Ids?$/, '');
  return Object.keys(ids).find((list) => list.slice(0, 5) === `${stem}s`.slice(0, 5));
}

/** Whether the caller makes this id up, for the record that the call creates. */
export const isNewId = ({ way }) => way.length === 2 && /^(body|form),id$/.test(way.join());

/** Optional in the schema, but needed by a rule across fields. */
const ALWAYS_GIVEN = ['parentType', 'parentId', 'amountYen', 'version'];

/**
 * A call that the route accepts from this furnished company, made from its schema alone: the
 * required fields, and the one at `slot`. `given` sets fields by name.
 */
export async function validCall(route, company, slot?, given = {}) {
  const { ids, today } = company;
  const parentTypes = route.slots.find(({ name }) => name === 'parentType')?.schema.enum;
  const byName = {
    title: company.mark,
    parentType: parentTypes?.[0],
    amountYen: 1000,
    value: 5,
    dueDate: company.renewalDate,
    end: `${today}T03:00:00Z`,
    month: today.slice(0, 7),
    file: SMALL_PHOTO,
    ...given,
  };

  async function sample(choices, way) {
    const schema = firstChoice(choices);
    const name = way.findLast((step) => step !== '0');
    if (schema.properties) {
      const wanted = Object.entries(schema.properties).filter(
        ([key]) =>
          [...(schema.required ?? []), ...ALWAYS_GIVEN].includes(key) ||
          `${slot?.label}.`.startsWith(`${[...way, key].join('.')}.`),
      );
      const fields = {};
      for (const [key, child] of wanted) fields[key] = await sample(child, [...way, key]);
      return fields;
    }
    if (itemOf(schema)) {
      const length = schema.prefixItems?.length ?? (schema.minItems || 1);
      return Promise.all(Array.from({ length }, () => sample(itemOf(schema), [...way, '0'])));
    }
    if (name in byName) return byName[name];
    if (isNewId({ way })) return randomUUID();
    if (name === 'photoId') return company.addPhoto({});
    if (name === 'version') {
      return (await company.sato.get(route.url.replace(/:id.*/, pathId()))).body.version;
    }
    if (holdsId({ way, name, schema })) {
      return ids[listOf(route, { way, name }, ids, byName.parentType)] ?? randomUUID();
    }
    const byFormat = { date: today, 'date-time': `${today}T00:00:00Z` };
    const byType = { boolean: true, integer: 1, number: 1, object: {} };
    return schema.enum?.[0] ?? byFormat[schema.format] ?? byType[schema.type] ?? '1';
  }

  const pathId = () => ids[listOf(route, { way: ['path'], name: 'id' }, ids)];
  return sample(route.input, []);
}

export function withValue(call, { way }, value) {
  way.slice(0, -1).reduce((inner, step) => inner[step], call)[way.at(-1)] = value;
  return call;
}

/** Text that goes into a URL or a JSON body as it is, unescaped. */
export class Verbatim {
  constructor(readonly text: string) {}
}

function jsonOf(value) {
  const inserts = [];
  const json = JSON.stringify(value, (_key, part) =>
    part instanceof Verbatim ? `verbatim:${inserts.push(part.text) - 1}` : part,
  );
  return json.replace(/"verbatim:(\d+)"/g, (_all, index) => inserts[index]);
}

const textOf = (value) => (typeof value === 'string' ? value : jsonOf(value));
const inUrl = (value) =>
  value instanceof Verbatim ? value.text : encodeURIComponent(textOf(value).toWellFormed());

function formOf({ file, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, textOf(value));
  form.append('file', new Blob([Buffer.isBuffer(file) ? file : textOf(file)]), 'file.jpg');
  return form;
}

/** Resolves to `{status, code, text}`, where `code` is a problem's. */
export async function sendCall(world, token, route, { path, query, body, form }) {
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const url = route.url.replace(/:(\w+)/g, (_all, name) => inUrl(path[name] ?? 'x'));
  const response = await fetch(`${world.url}${url}${search.length ? '?' : ''}${search.join('&')}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: form ? formOf(form) : body === undefined ? undefined : jsonOf(body),
  });
  const text = await response.text();
  const isProblem = text && response.headers.get('content-type')?.includes('problem+json');
  return { status: response.status, code: isProblem ? JSON.parse(text).code : undefined, text };
}
