import type { Resource } from '@genba/contract';
import type { CompanyTables } from '../../db/tables';

export type Table = keyof CompanyTables;
export type Row = Record<string, string | number | null>;

export interface SearchedTable<Column = string> {
  /** What the command calls its rows. */
  label: string;
  /** Its primary key, where that is not `id`. */
  key?: Column[];
  texts?: Column[];
  /** Columns of JSON, in which the contract's `freeTextFields` are erased. */
  json?: Column[];
  /** Names and codes. They never change, but the command says when one holds the text. */
  kept?: Column[];
  /** What phones know its rows as. */
  kind?: Resource;
  /** Its rows repeat what records said, so they are counted and not listed. */
  isCopy?: boolean;
}

/**
 * Where free text is stored. A test fails for a column that is neither here nor known to hold none.
 * Copies come last, so that one made during an erasure is reached too. Notices follow the feed,
 * which has every text that they may quote.
 */
export const searchedTables: {
  [Name in Table]?: SearchedTable<keyof CompanyTables[Name] & string>;
} = {
  users: { label: 'staff', kept: ['loginId', 'displayName', 'displayNameKana'] },
  vendors: { label: 'vendor', kept: ['name', 'trade', 'phone'] },
  importMappings: { label: 'saved import mapping', kept: ['entries'] },
  properties: {
    label: 'building',
    kind: 'properties',
    texts: ['accessNotes'],
    kept: ['code', 'name', 'nameKana', 'address', 'owner', 'ownerCode'],
  },
  units: { label: 'unit', kind: 'units', texts: ['tenantLabel'], kept: ['number', 'layout'] },
  formerTenants: { label: 'former tenant', key: ['id', 'tenantLabel'], texts: ['tenantLabel'] },
  applications: {
    label: 'move-in',
    kind: 'applications',
    texts: ['applicantLabel'],
    kept: ['code'],
  },
  moveOuts: { label: 'move-out', kept: ['code'] },
  tasks: { label: 'task', kind: 'tasks', texts: ['title'] },
  templates: { label: 'checklist', kind: 'templates', json: ['titles', 'items'] },
  reports: {
    label: 'report',
    kind: 'reports',
    texts: ['note'],
    json: ['checklist'],
    kept: ['code', 'vendor'],
  },
  repairs: {
    label: 'repair',
    kind: 'repairs',
    texts: ['place', 'description', 'reporterName', 'reporterPhone', 'contractor', 'ownerSummary'],
    json: ['estimateFiles'],
    kept: ['code'],
  },
  photos: { label: 'photo', kind: 'photos', texts: ['caption'] },
  comments: { label: 'comment', kind: 'comments', texts: ['body'] },
  posts: { label: 'post', kind: 'posts', texts: ['body'] },
  events: { label: 'event', kind: 'events', texts: ['title', 'description'], kept: ['code'] },
  requests: { label: 'request', kind: 'requests', texts: ['reason', 'decisionComment'] },
  attachments: { label: 'attachment', texts: ['fileName'] },
  history: { label: 'history', json: ['edits'], isCopy: true },
  importedCells: {
    label: 'cells of the last import',
    key: ['kind', 'id'],
    json: ['cells', 'results'],
    isCopy: true,
  },
  imports: { label: 'import log', texts: ['fileName'], isCopy: true },
  droppedFiles: { label: 'import results', json: ['acceptedResult'], isCopy: true },
  changes: { label: 'change feed', key: ['position'], json: ['data'], isCopy: true },
  notifications: { label: 'notices', kind: 'notifications', json: ['notice'], isCopy: true },
};

/** The tables whose files may hold a text that has been erased. */
export const rewrittenTables = Object.entries(searchedTables)
  .filter(([, { texts, json }]) => texts ?? json)
  .map(([name]) => name);
