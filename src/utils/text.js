const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[ !-/:-@[-`{-~·×–]+/g;

/** Lower-cases, removes accents, and turns punctuation into single spaces. Keeps line breaks. */
export function normaliseSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/ß/g, 'ss')
    .replace(/['’]/g, '')
    .replace(SEPARATORS, ' ');
}

export function splitSearchWords(text) {
  return normaliseSearchText(text).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every word of `query`. For lists of up to a few thousand. */
export function filterBySearch(items, query, getText) {
  const words = splitSearchWords(query);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normaliseSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Puts no-break spaces inside quantities such as "6 × 1 L", so that a line does not end within one. */
export function bindQuantities(text) {
  return text.replace(/(\d ?[×x]) (?=\d)/g, '$1\u00a0').replace(/(\d) (?=\S)/g, '$1\u00a0');
}

export function getInitials(name) {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
