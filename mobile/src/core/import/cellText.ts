const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const EMPTY_MARKERS = new Set(['', '-', '--', '–', '—']);

/** No header, date, number or medication is longer. The limit bounds the cost of each pattern. */
const MAX_TOKEN_LENGTH = 200;

export function isEmptyCell(text: string): boolean {
  return EMPTY_MARKERS.has(text.trim());
}

/**
 * Folds full-width characters, no-break spaces and repeated spaces, and removes trademark signs.
 * Returns an empty string when `text` is too long to be anything but a note.
 */
export function normalizeToken(text: string): string {
  if (text.length > MAX_TOKEN_LENGTH) return '';
  const foldedText = NON_ASCII_PATTERN.test(text)
    ? text.replace(/[®™]/g, ' ').normalize('NFKC')
    : text;
  return foldedText.replace(/\s+/g, ' ').trim();
}

/** Returns the lower-case ASCII words and numbers of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return Array.from(
    normalizeToken(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [],
  );
}

/** Returns a key that ignores letter case, punctuation and spacing. */
export function toLookupKey(text: string): string {
  return splitWords(text).join(' ');
}

/** Joins the non-empty `parts` as the lines of one note. */
export function joinNote(parts: string[]): string | null {
  const lines = parts.map((part) => part.replaceAll('\0', '').trim()).filter((line) => line !== '');
  return lines.length === 0 ? null : lines.join('\n').normalize('NFC');
}
