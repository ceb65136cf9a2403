/** Returns `count` followed by the matching English form: `1 day`, `2 days`. */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
