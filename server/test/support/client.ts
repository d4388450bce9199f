import { randomUUID } from 'node:crypto';

/** Calls the API over real HTTP. Every method resolves to `{status, headers, body}`. */
export function apiClient(baseUrl: string, token?: string) {
  async function send(method, path, body?) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  function upload(path, fields, bytes, fileName = 'image.jpg') {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    form.append('file', new Blob([bytes]), fileName);
    return send('POST', path, form);
  }

  return {
    token,
    send,
    upload,
    get: (path) => send('GET', path),
    post: (path, body?) => send('POST', path, body),
    put: (path, body?) => send('PUT', path, body),
    patch: (path, body?) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),

    /** The first page's items. Throws unless the call succeeds. */
    async list(path) {
      return succeeded(await send('GET', path)).items;
    },
    /** Creates a record under a new id and returns it. Throws unless the call succeeds. */
    async create(path, fields) {
      return succeeded(await send('POST', path, { id: randomUUID(), ...fields }));
    },
    uploadPhoto: (bytes, fields = {}) => upload('/media', { id: randomUUID(), ...fields }, bytes),
  };
}

export function succeeded({ status, body }) {
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
