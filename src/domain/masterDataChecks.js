// The server's checks across records, run on the replica so that a form shows them before it saves.
import { COLUMN } from './articleRow';
import { getRows } from './catalogueIndex';
import { BUILT_IN_UNITS, MASTER_ENTITIES } from './masterData';
import { getShards, listDocuments } from './replica';
import { hasRole } from './roles';

const isActiveAdmin = (member) => member.active && hasRole(member, 'admin');

function checkName(usedNames, name) {
  const isUsed = usedNames.some((usedName) => usedName.toLowerCase() === name.toLowerCase());
  return isUsed ? { field: 'name', message: 'masterData.validation.duplicateName' } : null;
}

function checkSku(collections, id, { supplierId, sku }) {
  const hasSameSku = (row) =>
    row[COLUMN.sku] === sku && row[COLUMN.supplierId] === supplierId && row[COLUMN.id] !== id;
  const isUsed =
    sku !== '' &&
    getShards(collections, 'articles').some((shard) => shard && getRows(shard).some(hasSameSku));
  return isUsed ? { field: 'sku', message: 'masterData.validation.duplicateSku' } : null;
}

function checkMember(others, values) {
  if (others.some(({ email }) => email === values.email)) {
    return { field: 'email', message: 'people.validation.duplicateEmail' };
  }
  return [...others, values].some(isActiveAdmin) ? null : { field: 'roles', message: 'errors.last_admin' };
}

/** Returns `{ field, message }` for the first rule that saving `values` as record `id` would break, or null. */
export function findRecordError(collections, entity, id, values) {
  if (entity === 'article') return checkSku(collections, id, values);
  const others = listDocuments(collections, MASTER_ENTITIES[entity].collection).filter(
    (record) => record.id !== id,
  );
  const names = others.map(({ name }) => name);
  if (entity === 'category') return checkName(names, values.name);
  if (entity === 'unit') return checkName([...BUILT_IN_UNITS, ...names], values.name);
  return entity === 'membership' ? checkMember(others, values) : null;
}
