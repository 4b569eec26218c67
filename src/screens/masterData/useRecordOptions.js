import { useSelector } from 'react-redux';

import { buildOptions } from '../../components/OptionSheet';
import { LANGUAGES } from '../../i18n/languages';
import { selectDocuments } from '../../store/selectors';
import { sortByName } from '../../utils/collections';

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({
  value,
  label: name,
}));

/** The active records of `collection`, and the inactive ones among `selectedIds`, by name. */
export function useSelectableRecords(collection, selectedIds) {
  const records = useSelector((state) => selectDocuments(state, collection));
  return sortByName(records.filter((record) => record.active || selectedIds.includes(record.id)));
}

export function useRecordOptions(collection, selectedIds) {
  return buildOptions(useSelectableRecords(collection, selectedIds));
}
