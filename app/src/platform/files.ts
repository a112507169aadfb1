import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type ChosenFile, FILE_TYPES, type FileDrop, type OutgoingFile } from './file-types';

/** Null when the user cancels. Any type is offered, since brokers' files are often misnamed. */
export async function pickFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  // The picker's copy holds the user's name and account number, so it goes once it is read.
  return { size: copy.size, read: () => copy.bytes().finally(() => copy.delete()) };
}

/** Opens the share sheet. The file stays in the cache, since Android's receivers read it later. */
export async function deliverFile({ name, extension, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, `${name}.${extension}`);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, FILE_TYPES[extension]);
}

/** Only a browser takes dropped files. */
export function useFileDrop(_onDrop: ((file: ChosenFile) => void) | null): FileDrop {
  return { isSupported: false, isOver: false };
}
