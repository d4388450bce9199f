import { MOST_ROW_CHARACTERS, type KeyValueStore } from '@/services/device/key-value-store';
import { AppError } from '@/utils/app-error';

/**
 * Rows of the user's own work under one prefix, each marked with its format. The format is in
 * the key too, so a write can never replace a row of another format.
 */
export class VersionedRows<Row extends { format: number }> {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly format: Row['format'],
  ) {}

  private keyOf(name: string): string {
    return `${this.prefix}${this.format}/${name}`;
  }

  private parse(json: string): Row | null {
    try {
      const row = JSON.parse(json) as Row;
      return row.format === this.format ? row : null;
    } catch {
      return null;
    }
  }

  /** Rows that this version cannot read, such as a newer one's, are counted and left untouched. */
  async readAll(): Promise<{ rows: Row[]; unreadable: number }> {
    const stored = await this.storage.getMany(await this.storage.keys(this.prefix));
    const parsed = stored.filter((json) => json !== null).map((json) => this.parse(json));
    const rows = parsed.filter((row) => row !== null);
    return { rows, unreadable: parsed.length - rows.length };
  }

  async read(name: string): Promise<Row | null> {
    const [json] = await this.storage.getMany([this.keyOf(name)]);
    return json ? this.parse(json) : null;
  }

  async write(name: string, row: Row): Promise<void> {
    const json = JSON.stringify(row);
    // Android would accept a longer row, and then fail to read it.
    if (json.length > MOST_ROW_CHARACTERS) throw new AppError('too_large');
    try {
      await this.storage.setMany([[this.keyOf(name), json]]);
    } catch (cause) {
      throw new AppError('storage_full', cause);
    }
  }

  remove(...names: string[]): Promise<void> {
    return this.storage.removeMany(names.map((name) => this.keyOf(name)));
  }
}
