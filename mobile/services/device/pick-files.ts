import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The file as a part of a multipart form. */
  part: Blob;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const type = ['application/pdf', 'image/jpeg', 'image/png'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(
    ({ name, size = 0, file, uri, mimeType = 'application/octet-stream' }) => ({
      name,
      sizeBytes: size,
      // A browser gives the file itself; React Native's FormData streams one that is described this way.
      part: file ?? ({ uri, name, type: mimeType } as unknown as Blob),
    }),
  );
}
