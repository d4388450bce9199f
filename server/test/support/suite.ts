import { afterAll, afterEach, inject } from 'vitest';
import { startWorld } from './world';

/** One server for a test file, on the database that this run is for. Tests add their own companies. */
export async function worldForFile(options = {}) {
  const world = await startWorld({ postgresUrl: inject('postgresUrl'), ...options });
  afterEach(() => world.setClock());
  afterAll(() => world.stop());
  return world;
}
