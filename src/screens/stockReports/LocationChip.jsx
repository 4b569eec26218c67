import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FilterChip } from '../../components/Chip';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useDocument } from '../../hooks/useDocuments';
import { selectOwnLocations } from '../../store/selectors';

/** Filters by one of the member's locations. `value` is its id, or undefined. */
export function LocationChip({ value, onChange }) {
  const { t } = useTranslation();
  const locations = useSelector(selectOwnLocations);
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
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
