export interface ChosenFile {
  /** In bytes. */
  size: number;
  read: () => Promise<Uint8Array>;
}

export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
} as const;

export interface OutgoingFile {
  /** Without its extension. */
  name: string;
  extension: keyof typeof FILE_TYPES;
  bytes: Uint8Array;
}

export interface FileDrop {
  isSupported: boolean;
  /** A file is being dragged over the window. */
  isOver: boolean;
}
