import { describe, expect, it } from 'vitest';
import { worldForFile } from './support/suite';

const { anonymous } = await worldForFile();
const { paths, components } = (await anonymous.get('/openapi.json')).body;

describe('the API reference', () => {
  it('is a page whose every part comes from this server', async () => {
    const page = await anonymous.get('/docs');
    expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'self';[^*]+$/);
    const parts = [...page.body.toString().matchAll(/(?:src|href)="(.+?)"/g)].map(([, url]) => url);
    expect(parts).toContain('/docs/static/swagger-ui-bundle.js');
    for (const url of parts) {
      expect(url).toMatch(/^\/docs\//);
      expect((await anonymous.get(url)).status).toBe(200);
    }
  });

  it('describes uploads, files, empty answers and problems', () => {
    for (const path of ['/media', '/back-office/media', '/requests/{id}/attachments']) {
      const { schema } = paths[path].post.requestBody.content['multipart/form-data'];
      expect(schema.required).toEqual(['id', 'file']);
    }
    expect(paths['/media/{id}'].get.responses[200].description).toBe('The file');
    expect(paths['/photos/{id}'].delete.responses).toHaveProperty('204');
    const imports = paths['/back-office/imports/{kind}'].post;
    expect(Object.keys(imports.requestBody.content)).toEqual([
      'multipart/form-data',
      'application/json',
    ]);
    const { responses } = paths['/repairs'].post;
    expect(Object.keys(responses).join()).toBe('200,201,401,403,404,409,413,422,503');
    expect(components.responses.Problem409.description).toContain('`id_reused`');
  });

  it('refers to nothing that it lacks', () => {
    const references = JSON.stringify({ paths, components }).matchAll(/"#\/components\/(.+?)"/g);
    for (const [, name] of references) expect(components).toHaveProperty(name.split('/'));
  });
});
