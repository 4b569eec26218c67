const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

/** Exempts `source` from escaping. Only for markup that the app or a library generated. */
export function trustMarkup(source) {
  return new Markup(source);
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes each value, unless it is itself a result of this tag. The result's `source`
 * is the HTML. Not named `html`, because Prettier would then insert whitespace into the templates.
 */
export function markup(strings, ...values) {
  return new Markup(strings.reduce((source, part, index) => source + renderValue(values[index - 1]) + part));
}
