import type { FieldEdit } from '@genba/contract';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/services/device/key-value-store';
import { createSerial } from '@/utils/serial';
import { VersionedRows } from './versioned-rows';

export const DRAFT_FORMAT = 1;

export interface Draft {
  format: typeof DRAFT_FORMAT;
  /** The form and what it was opened for, such as `repair/<property>/<unit>`. */
  name: string;
  /** The form's values, or of an edit those that were changed. `id` is the id that it is saved under. */
  values: { id: string };
  /** For an edit: what its author saw in the changed fields. */
  base?: object;
  /** It corrects the outbox entry with its id, which waits until the draft is saved or discarded. */
  corrects?: true;
  /** For picked photos that their form has not taken in yet: the name of that form's draft. */
  partOf?: string;
  /** The screen that shows it. */
  route: { name: string; params?: object };
  savedAt: string;
}

export type DraftContent = Pick<Draft, 'values' | 'base' | 'corrects'>;

export function editDraft({ base, changes }: FieldEdit<object>, id: string): DraftContent {
  return { values: { ...changes, id }, base };
}

export const correctionDraftName = (entryId: string): string => `correction/${entryId}`;

/** What the user has typed but not yet saved, kept through a kill and a sign-out. */
export class Drafts {
  readonly state = createStore<{ drafts: Record<string, Draft>; unreadable: number }>(() => ({
    drafts: {},
    unreadable: 0,
  }));
  private readonly rows: VersionedRows<Draft>;
  private readonly inTurn = createSerial();

  constructor(storage: KeyValueStore, owner: string) {
    this.rows = new VersionedRows(storage, `drafts/${owner}/`, DRAFT_FORMAT);
  }

  /** Drops the drafts of records that were saved just before a kill. */
  async load(savedIds: ReadonlySet<string>): Promise<void> {
    const { rows, unreadable } = await this.rows.readAll();
    const drafts = Object.fromEntries(rows.map((draft) => [draft.name, draft]));
    this.state.setState({ drafts, unreadable });
    const saved = rows.filter((draft) => !draft.corrects && savedIds.has(draft.values.id));
    for (const draft of saved) await this.remove(draft.name);
  }

  get(name: string): Draft | undefined {
    return this.state.getState().drafts[name];
  }

  /** Keystrokes that come faster than storage takes them are written as one. */
  put(content: Omit<Draft, 'format' | 'savedAt'>): Promise<void> {
    const draft: Draft = { ...content, format: DRAFT_FORMAT, savedAt: new Date().toISOString() };
    this.state.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.name]: draft } }));
    return this.inTurn(async () => {
      if (this.get(draft.name) === draft) await this.rows.write(draft.name, draft);
    });
  }

  remove(name: string): Promise<void> {
    this.state.setState(({ drafts: { [name]: removed, ...drafts } }) => ({ drafts }));
    return this.inTurn(() => this.rows.remove(name));
  }

  /** Removes a draft and the photos that wait for its form. */
  async discard(name: string): Promise<void> {
    const parts = Object.values(this.state.getState().drafts).filter((one) => one.partOf === name);
    await Promise.all([name, ...parts.map((part) => part.name)].map((one) => this.remove(one)));
  }

  /** Resolves once everything put so far is in storage. */
  settled(): Promise<void> {
    return this.inTurn(() => Promise.resolve());
  }
}
