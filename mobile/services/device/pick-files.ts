import { getDocumentAsync } from 'expo-document-picker';

/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const type = ['application/pdf', 'image/jpeg', 'image/png'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, size = 0 }) => ({ uri, name, sizeBytes: size }));
}
