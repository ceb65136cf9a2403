/** HTML that is safe to embed. Only the `html` tag creates it. */
export interface Markup {
  readonly source: string;
}

type Interpolation = Markup | string | number | null | false | readonly Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in value ? value.source : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated value except other `Markup`. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: strings
      .map((text, index) => text + renderInterpolation(values[index] ?? null))
      .join(''),
  };
}
