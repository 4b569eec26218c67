import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FilterChip } from '../../components/Chip';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useDocument } from '../../hooks/useDocuments';
import { selectStockLocations } from '../../store/stock';

/** Filters by a location whose stock the member sees. `value` is its id, or undefined. */
export function LocationChip({ value, onChange }) {
  const { t } = useTranslation();
  const locations = useSelector(selectStockLocations);
  const selected = useDocument('locations', value);
  const [isOpen, setIsOpen] = useState(false);
  if (locations.length < 2 && !selected) return null;

  return (
    <>
      <FilterChip
        label={t('nouns.location')}
        value={selected?.name}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {isOpen ? (
        <OptionSheet
          title={t('nouns.location')}
          options={buildOptions(locations)}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
