/**
 * Holds a file against other processes, and returns the function that lets go. Null if another has
 * it. SQLite's lock ends with the process, however that ends.
 */
export async function lockFile(path: string): Promise<(() => void) | null> {
  const { default: Sqlite } = await import('better-sqlite3');
  const lock = new Sqlite(path, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
  return () => lock.close();
}
