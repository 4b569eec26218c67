import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArrivalSheet } from './ArrivalSheet';
import { Chip, ChipRow } from '../../components/Chip';
import { InputSheet } from '../../components/forms/FormSheet';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { allowEmpty, nameSchema } from '../../domain/inputs';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectOwnLocations } from '../../store/selectors';

/** Where the goods go, their delivery note's number, and when they came. `onChange` gets the draft's fields. */
export function ReceiptDetailChips({ draft, onChange }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const locations = useSelector(selectOwnLocations);
  const locationName = useDocument('locations', draft.locationId)?.name ?? t('nouns.location');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <Chip
          icon="warehouse"
          label={locationName}
          accessibilityLabel={`${t('receipts.into')}: ${locationName}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('location')}
        />
        <Chip
          icon="file-document-outline"
          label={draft.deliveryNoteNo ?? t('receipts.deliveryNote')}
          accessibilityLabel={`${t('receipts.deliveryNoteNo')}: ${draft.deliveryNoteNo ?? '–'}`}
          onPress={() => setOpenSheet('number')}
        />
        <Chip
          icon="clock-outline"
          label={draft.at ? formatDateTime(draft.at) : t('receipts.now')}
          accessibilityLabel={`${t('receipts.arrived')}: ${draft.at ? formatDateTime(draft.at) : t('receipts.now')}`}
          onPress={() => setOpenSheet('arrival')}
        />
      </ChipRow>
      {openSheet === 'location' ? (
        <OptionSheet
          title={t('receipts.into')}
          options={buildOptions(locations)}
          value={draft.locationId}
          onSelect={(locationId) => onChange({ locationId })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'number' ? (
        <InputSheet
          title={t('receipts.deliveryNote')}
          label={t('receipts.deliveryNoteNo')}
          schema={allowEmpty(nameSchema)}
          initialValue={draft.deliveryNoteNo ?? ''}
          inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
          submitLabel={t('actions.done')}
          onSubmit={(deliveryNoteNo) => onChange({ deliveryNoteNo })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'arrival' ? (
        <ArrivalSheet value={draft.at} onChange={(at) => onChange({ at })} onClose={closeSheet} />
      ) : null}
    </>
  );
}
