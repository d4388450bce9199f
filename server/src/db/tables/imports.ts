import type { Bit, CompanyRow, Json } from './columns';

type Cells = Partial<Record<string, string | number | null>>;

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
    cells: Json<Cells>;
    /** What that import stored, where it is not the cell. */
    results: Json<Cells> | null;
    /** When the file arrived that last gave each field. */
    givenAt: Json<Record<string, string>> | null;
  };
  /** What is known of each file that has lain in the drop folder. The id is its name. */
  droppedFiles: CompanyRow & {
    /** Null while it is unknown. */
    kind: string | null;
    /** Its size and time, and a digest of its content, as last read. */
    stamp: string;
    digest: string;
    /** When that content arrived. */
    arrivedAt: string;
    /** It was refused, and is still in the folder. */
    isWaiting: Bit;
    acceptedDigest: string | null;
    /** The result of the content that was accepted. */
    acceptedResult: Json<unknown> | null;
  };
  /** A company's saved `--map` entries. The id is the kind. */
  importMappings: CompanyRow & { entries: Json<string[]> };
  /** At most one per company. */
  dropFolders: CompanyRow & { path: string };
}
