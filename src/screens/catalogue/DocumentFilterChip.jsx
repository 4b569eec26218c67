import { useState } from 'react';

import { FilterChip } from '../../components/Chip';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useActiveDocuments, useDocument } from '../../hooks/useDocuments';

/** Filters by one active document of `collection`, such as a supplier. `value` is its id, or undefined. */
export function DocumentFilterChip({ collection, label, value, onChange }) {
  const documents = useActiveDocuments(collection);
  const selected = useDocument(collection, value);
  const [isOpen, setIsOpen] = useState(false);
  if (documents.length === 0) return null;

  return (
    <>
      <FilterChip
        label={label}
        value={selected?.name}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(undefined)}
      />
      {isOpen ? (
        <OptionSheet
          title={label}
          options={buildOptions(documents)}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
