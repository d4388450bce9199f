import type { NamedBytes } from './temporary-files';

export async function readLocalFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function writeTemporaryFile({ bytes, mime }: NamedBytes): string {
  return URL.createObjectURL(new Blob([bytes], { type: mime }));
}

export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
