export type ImportErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'malformed_json'
  | 'malformed_quotes'
  | 'no_data_rows'
  | 'not_text'
  | 'row_too_long'
  | 'too_many_rows'
  | 'unknown_format'
  | 'unsupported_version';

/** The file as a whole cannot be read. A problem limited to one row is a `SkippedRow`. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly rowNumber: number | null = null,
  ) {
    super(`Cannot import the file: ${code}${rowNumber === null ? '' : ` at row ${rowNumber}`}`);
    this.name = 'ImportError';
  }
}
