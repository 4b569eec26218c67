import { getOrCreate } from './memoize';

/** Like `Map.groupBy`, which Hermes lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    getOrCreate(groups, getKey(item), () => []).push(item);
  }
  return groups;
}

export function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a sorted copy. `getKey` returns a number or a string such as an ISO date. */
export function sortBy(items, getKey, direction = 'ascending') {
  const sign = direction === 'ascending' ? 1 : -1;
  return [...items].sort((first, second) => sign * compareValues(getKey(first), getKey(second)));
}

export function sortByName(items, getName = (item) => item.name) {
  return [...items].sort((first, second) => getName(first).localeCompare(getName(second)));
}

/** Returns `items` without `item` if it holds it, and otherwise with it. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function moveItem(items, fromIndex, toIndex) {
  const remaining = items.filter((_, index) => index !== fromIndex);
  return [...remaining.slice(0, toIndex), items[fromIndex], ...remaining.slice(toIndex)];
}
