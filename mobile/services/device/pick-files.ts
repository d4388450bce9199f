import { getDocumentAsync } from 'expo-document-picker';
import { isSecondTap } from './second-tap';

/** A temporary copy of a file that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const type = ['application/pdf', 'image/jpeg', 'image/png'];
  try {
    const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, size = 0 }) => ({ uri, name, sizeBytes: size }));
  } catch (error) {
    if (isSecondTap(error)) return [];
    throw error;
  }
}
