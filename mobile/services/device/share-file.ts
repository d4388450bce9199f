import { shareAsync } from 'expo-sharing';
import { isSecondTap } from './second-tap';
import { writeTemporaryFile, type NamedBytes } from './temporary-files';

/** Opens the share sheet, from which a file can be saved too. */
export async function shareFile(file: NamedBytes): Promise<void> {
  try {
    await shareAsync(writeTemporaryFile(file), { mimeType: file.mime, dialogTitle: file.name });
  } catch (error) {
    if (!isSecondTap(error)) throw error;
  }
}
