import Papa from 'papaparse';

import { ImportError } from './importError';
import type { Task } from './task';

export interface CsvRow {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

interface ChunkRow {
  cells: string[];
  endOffset: number;
  hasQuoteError: boolean;
}

/** Small enough to parse within one frame. */
export const CHUNK_LENGTH = 32 * 1024;

/** A row is parsed without a pause, so its length bounds the longest block of the thread. */
const MAX_ROW_LENGTH = 8 * CHUNK_LENGTH;

/** Parses `text`, whose lines end with `\n`. Its last row is partial when `text` is a prefix. */
export function parseChunk(text: string, delimiter: string): ChunkRow[] {
  const rows: ChunkRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      rows.push({ cells: data, endOffset: meta.cursor, hasQuoteError: errors.length > 0 });
    },
  });
  return rows;
}

/**
 * Removes the spaces between a delimiter and an opening quote, which would otherwise make the
 * quote part of the value. The pattern's first branch passes over quoted text.
 */
export function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!new RegExp(`${delimiter} +"[^"]`).test(text)) return text;
  return text.replace(new RegExp(`("[^"]*")|(${delimiter}) +(?=")`, 'g'), '$1$2');
}

/**
 * Parses `text` chunk by chunk. `onRowCount` can throw to stop early. A quote error throws, since
 * it merges an unknown number of the following rows into one cell.
 */
export function* parseCsvRows(
  text: string,
  delimiter: string,
  onRowCount: (rowCount: number) => void,
): Task<CsvRow[]> {
  const rows: CsvRow[] = [];
  let offset = 0;
  let chunkLength = CHUNK_LENGTH;
  while (offset < text.length) {
    const chunkRows = parseChunk(text.slice(offset, offset + chunkLength), delimiter);
    const isLastChunk = offset + chunkLength >= text.length;
    const partialRow = isLastChunk ? undefined : chunkRows.pop();
    if (partialRow && chunkRows.length === 0 && chunkLength >= MAX_ROW_LENGTH) {
      const code = partialRow.hasQuoteError ? 'malformed_quotes' : 'row_too_long';
      throw new ImportError(code, rows.length + 1);
    }
    for (const { cells, hasQuoteError } of chunkRows) {
      const rowNumber = rows.length + 1;
      if (hasQuoteError) throw new ImportError('malformed_quotes', rowNumber);
      rows.push({ rowNumber, cells });
    }
    onRowCount(rows.length);
    if (isLastChunk) break;

    const parsedLength = chunkRows.at(-1)?.endOffset ?? 0;
    offset += parsedLength;
    chunkLength = parsedLength === 0 ? chunkLength * 2 : CHUNK_LENGTH;
    yield;
  }
  return rows;
}
