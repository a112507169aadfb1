/** Why a whole file is refused. The app and the command each word these. */
export type FileFault =
  | 'empty'
  | 'no-rows'
  | 'cut-off'
  | 'encrypted'
  | 'old-office'
  | 'unrelated'
  | 'too-large'
  | 'too-large-unpacked'
  | 'too-many-rows'
  | 'pdf-unavailable'
  | 'tax-statement'
  | 'domestic-only'
  | 'damaged-backup'
  | 'newer-backup';

export class FileError extends Error {
  constructor(
    readonly fault: FileFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
    this.name = 'FileError';
  }
}
