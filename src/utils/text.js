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

export function getInitials(name) {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
