import { expect, it, onTestFinished } from 'vitest';
import { acts, addBuildings, creations } from './support/company-life';
import { Mirror } from './support/mirror';
import { leaveUnpublished, Play } from './support/play';
import { worldForFile } from './support/suite';

const world = await worldForFile();

/** A later write can hide a publish that is missing, so here the copy is compared after each one. */
async function compareAfterEachWrite() {
  world.setClock('2027-01-29T03:00:00Z');
  const company = await world.addCompany();
  await addBuildings(company);
  const mirror = await Mirror.of(company.sato);
  const play = new Play(company, () => mirror.sync());
  for (const [seed, name] of [...creations, ...Object.keys(acts)].entries()) {
    await play.perform(acts[name], seed);
    await mirror.sync();
    expect(mirror.contents(), name).toEqual((await Mirror.of(company.sato)).contents());
  }
}

it(
  'brings a copy to what a fresh download holds after every kind of write',
  compareAfterEachWrite,
  180_000,
);

it.each((process.env.SYNC_UNPUBLISHED ?? 'repair.created').split(','))(
  'fails when %s is not published',
  async (type) => {
    onTestFinished(leaveUnpublished(world, type));
    await expect(compareAfterEachWrite()).rejects.toThrow('to deeply equal');
  },
);
