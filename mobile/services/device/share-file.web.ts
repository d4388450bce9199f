import { removeTemporaryFile, writeTemporaryFile, type NamedBytes } from './temporary-files';

/** Safari reads the file only once the user has confirmed the download. */
const DOWNLOAD_PATIENCE_MS = 120_000;

export function shareFile(file: NamedBytes): Promise<void> {
  const href = writeTemporaryFile(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => removeTemporaryFile(href), DOWNLOAD_PATIENCE_MS);
  return Promise.resolve();
}
