import { buildingKinds, childKinds, companyKinds, NO_BUILDING, unpackTable } from '@genba/contract';
import { succeeded } from './client';

const housedKinds = [...buildingKinds, ...childKinds];

/** The least that follows the protocol: a member's working set, as maps of records by id. */
export class Mirror {
  cursor;
  private company = new Map();
  private buildings = new Map();

  constructor(private member) {}

  static async of(member) {
    const mirror = new Mirror(member);
    await mirror.sync();
    return mirror;
  }

  async sync() {
    const answer = await this.get(this.cursor ? `/sync?cursor=${this.cursor}` : '/sync');
    await this.take(answer);
    return answer;
  }

  /** Takes an answer of `/sync`, or a frame's data. */
  async take({ cursor, reset, buildings, fetchAgain, ...changed }) {
    apply(this.company, changed);
    for (const own of buildings)
      if (this.buildings.has(own.id)) apply(this.buildings.get(own.id), own);
    for (const kind of reset ? companyKinds : fetchAgain.kinds) await this.fetchKind(kind);
    if (reset) this.buildings.clear();
    const missing = [NO_BUILDING, ...this.ids('properties')].filter(
      (id) => !this.buildings.has(id),
    );
    await this.fetchBuildings([...missing, ...fetchAgain.buildings]);
    this.cursor = cursor;
  }

  /** A kind's records, in the order of their ids. */
  all(kind) {
    const shelves = housedKinds.includes(kind) ? [...this.buildings.values()] : [this.company];
    const records = shelves.flatMap((shelf) => [...(shelf.get(kind)?.values() ?? [])]);
    return records.sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  ids(kind) {
    return this.all(kind).map(({ id }) => id);
  }

  contents() {
    return Object.fromEntries(
      [...companyKinds, ...housedKinds].map((kind) => [kind, this.all(kind)]),
    );
  }

  private async get(path) {
    return succeeded(await this.member.get(path));
  }

  private async fetchKind(kind) {
    this.company.delete(kind);
    let cursor = null;
    do {
      const page = await this.get(`/working-set/${kind}${cursor ? `?cursor=${cursor}` : ''}`);
      apply(this.company, page);
      cursor = page.nextCursor;
    } while (cursor);
  }

  private async fetchBuildings(ids) {
    for (let start = 0; start < ids.length; start += 200) {
      const query = ids.slice(start, start + 200).join('&ids=');
      for (const own of (await this.get(`/working-set/buildings?ids=${query}`)).buildings) {
        this.buildings.set(own.id, apply(new Map(), own));
      }
    }
  }
}

function apply(shelf, { tables, removed = {} }) {
  for (const kind of Object.keys(tables)) {
    if (!shelf.has(kind)) shelf.set(kind, new Map());
    for (const record of unpackTable(tables, kind)) shelf.get(kind).set(record.id, record);
  }
  for (const [kind, ids] of Object.entries(removed))
    for (const id of ids) shelf.get(kind)?.delete(id);
  return shelf;
}
