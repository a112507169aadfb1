import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useState } from 'react';
import { type ChosenFile, FILE_TYPES, type FileDrop, type OutgoingFile } from './file-types';

/** Safari starts a download a moment after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

function chosen(file: File): ChosenFile {
  return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

export async function pickFile(): Promise<ChosenFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return chosen(asset.file);
}

export function deliverFile({ name, extension, bytes }: OutgoingFile): Promise<void> {
  const url = URL.createObjectURL(
    new Blob([bytes.slice()], { type: FILE_TYPES[extension].mimeType }),
  );
  Object.assign(document.createElement('a'), {
    href: url,
    download: `${name}.${extension}`,
  }).click();
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_GRACE_MS);
  return Promise.resolve();
}

/** Takes a file dropped anywhere on the window. While `onDrop` is null, a drop does nothing. */
export function useFileDrop(onDrop: ((file: ChosenFile) => void) | null): FileDrop {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const handle = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      setOver(event.type === 'dragover');
      const file = event.dataTransfer.files[0];
      if (event.type === 'drop' && file) onDrop?.(chosen(file));
    };
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handle, { signal: listening.signal });
    }
    return () => listening.abort();
  }, [onDrop]);
  return { isSupported: matchMedia('(hover: hover)').matches, isOver: isOver && onDrop !== null };
}
