export type BackupErrorCode = 'corrupt' | 'foreign' | 'newer_version' | 'too_large' | 'truncated';

/** The file cannot be used as a backup, for the reason in `code`. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    detail: string,
  ) {
    super(`Invalid backup (${code}): ${detail}`);
    this.name = 'BackupError';
  }
}
