import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, inject, it, onTestFinished } from 'vitest';
import { apiClient, succeeded } from './support/client';
import { serveGenba } from './support/command';
import { contentsOf } from './support/contents';
import { testPhoto } from './support/images';
import { installCompany } from './support/installation';
import { hasSeaweedFs, startSeaweedFs } from './support/seaweedfs';
import { freshStorage } from './support/storage';

const KILLS = Number(process.env.GENBA_KILLS ?? 3);
const ROWS_PER_IMPORT = 1200;

it(
  `loses nothing acknowledged, and leaves no half import, in ${KILLS} kills`,
  { timeout: 60_000 * KILLS },
  async ({ annotate }) => {
    const { storage, env, remove } = await freshStorage(inject('postgresUrl'));
    onTestFinished(remove);
    if (process.env.GENBA_KILLS && inject('postgresUrl') && hasSeaweedFs) {
      const s3 = await startSeaweedFs();
      onTestFinished(s3.remove);
      const bucket = await s3.addBucket();
      Object.assign(env, bucket.env);
      storage.media = bucket.media;
    }
    const { token, key, newRepair } = await installCompany(storage);
    const image = await testPhoto();
    const acknowledged = { repairs: [], photos: [], imports: [] };
    /** What each phone sends again after a kill, as its outbox would. */
    const outboxes = [[], [], []];
    let importsSent = 0;

    async function sendAsPhone(url, outbox) {
      const sato = apiClient(url, token);
      for (;;) {
        if (outbox.length === 0) {
          const repair = newRepair();
          const photo = { id: randomUUID(), parentType: 'repair', parentId: repair.id };
          outbox.push(['repairs', repair], ['photos', photo]);
        }
        const [kind, fields] = outbox[0];
        const sending =
          kind === 'repairs' ? sato.post('/repairs', fields) : sato.upload('/media', fields, image);
        const answer = await sending.catch(() => null);
        if (!answer) return;
        acknowledged[kind].push(succeeded(answer).id);
        outbox.shift();
      }
    }

    // Every import renames the same rows and adds one, so a half import would show as two names.
    async function sendImports(url, onDone) {
      for (;;) {
        const name = `import-${++importsSent}`;
        const codes = [name, ...Array.from({ length: ROWS_PER_IMPORT }, (_, row) => `B${row}`)];
        const rows = codes.map((code) => ({ code, name, address: '練馬区' }));
        const started = Date.now();
        const answer = await apiClient(url, key)
          .post('/back-office/imports/properties', { rows })
          .catch(() => null);
        if (!answer) return;
        succeeded(answer);
        acknowledged.imports.push(name);
        onDone(Date.now() - started);
      }
    }

    async function expectWholeImports(url) {
      const properties = [];
      for (let cursor = ''; cursor !== null;) {
        const query = `limit=1000${cursor && `&cursor=${cursor}`}`;
        const page = succeeded(await apiClient(url, token).get(`/properties?${query}`));
        properties.push(...page.items);
        cursor = page.nextCursor;
      }
      const names = properties.filter(({ code }) => code.startsWith('B')).map(({ name }) => name);
      const applied = properties
        .map(({ code }) => code)
        .filter((code) => code.startsWith('import-'));
      expect(names).toEqual(Array(applied.length && ROWS_PER_IMPORT).fill(applied.at(-1)));
      expect(applied).toEqual(expect.arrayContaining(acknowledged.imports));
      return applied.length;
    }

    let server, importsApplied;
    onTestFinished(() => server.stop('SIGKILL'));
    for (let kill = 0; ; kill++) {
      server = await serveGenba({ ...env, LOG_LEVEL: 'error' });
      importsApplied = await expectWholeImports(server.url);
      if (kill === KILLS) break;
      let importing;
      const firstImport = new Promise((done) => (importing = sendImports(server.url, done)));
      const load = Promise.all([
        importing,
        ...outboxes.map((outbox) => sendAsPhone(server.url, outbox)),
      ]);
      // The kills are spread evenly over the time that an import takes on this machine.
      const importMs = await Promise.race([firstImport, load]);
      await sleep(importMs * ((0.5 + kill * 0.618) % 1));
      await server.stop('SIGKILL');
      await load;
    }
    expect(await server.stop()).toBe(0);

    const { tables, files } = await contentsOf(storage);
    const fed = (type) => tables.changes.filter((change) => change.type === type);
    for (const [kind, type] of [
      ['repairs', 'repair.created'],
      ['photos', 'photo.created'],
    ]) {
      const stored = new Set(tables[kind].map(({ id }) => id));
      expect(acknowledged[kind].length).toBeGreaterThan(0);
      expect(acknowledged[kind].filter((id) => !stored.has(id))).toEqual([]);
      expect(
        fed(type)
          .map(({ recordId }) => recordId)
          .sort(),
      ).toEqual([...stored].sort());
    }
    expect(fed('import.completed')).toHaveLength(importsApplied);
    expect(tables.changes).toHaveLength(tables.companies[0].lastChange);
    for (const suffix of ['', '.thumbnail']) {
      const digests = new Set(tables.photos.map(({ fileKey }) => files[fileKey + suffix]));
      expect([...digests]).toEqual([expect.any(String)]);
    }
    const counts = Object.entries(acknowledged).map(([kind, { length }]) => `${length} ${kind}`);
    await annotate(
      `Acknowledged ${counts.join(', ')}; ${importsApplied} of ${importsSent} imports applied`,
    );
  },
);
