import { randomUUID } from 'node:crypto';

/** A key that owes nothing to user input. Its first two digits keep any one folder small. */
export function newFileKey(companyId: string): string {
  const name = randomUUID();
  return `${companyId}/${name.slice(0, 2)}/${name}`;
}

export function thumbnailKeyOf(fileKey: string): string {
  return `${fileKey}.thumbnail`;
}
