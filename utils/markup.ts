import { escape as escapeHtml } from 'html-escaper';

/** HTML that is safe to insert as it is. */
export class Markup {
  constructor(readonly html: string) {}
}

type Value = Markup | string | number | false | null | undefined | readonly Value[];

function renderValue(value: Value): string {
  if (value instanceof Markup) return value.html;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every value except Markup, so typed text is shown as typed. */
export function buildMarkup(parts: TemplateStringsArray, ...values: Value[]): Markup {
  return new Markup(parts.map((part, index) => part + renderValue(values[index])).join(''));
}
