import type { CompanyRow, Json } from './columns';

export interface ImportTables {
  /** The log. A file with errors is logged too; a dry run is not. */
  imports: CompanyRow & {
    kind: string;
    source: 'command' | 'api' | 'folder';
    actor: string;
    fileName: string | null;
    at: string;
    created: number;
    updated: number;
    unchanged: number;
    conflicts: number;
    errors: number;
  };
  /** What the last import said about the cells that staff can change too. */
  importedCells: CompanyRow & {
    kind: string;
    cells: Json<Record<string, string | number | null>>;
  };
  /** A company's saved `--map` entries. The id is the kind. */
  importMappings: CompanyRow & { entries: Json<string[]> };
  /** At most one per company. */
  dropFolders: CompanyRow & { path: string };
}
