import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip, ChipRow } from '../../components/Chip';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useAction } from '../../hooks/useAction';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { selectCartCostCentre, selectCartLocation, updateCart } from '../../store/cart';
import { selectOwnLocations } from '../../store/selectors';

/** The cart's cost centre and location. `openChoice` is 'costCentre', 'location' or null. */
export function CartDestination({ openChoice, onOpenChoice }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const choices = {
    costCentre: {
      field: 'costCentreId',
      icon: 'wallet-outline',
      label: t('nouns.costCentre'),
      documents: useActiveDocuments('costCentres'),
      selected: useSelector(selectCartCostCentre),
    },
    location: {
      field: 'locationId',
      icon: 'map-marker-outline',
      label: t('nouns.deliverTo'),
      documents: useSelector(selectOwnLocations),
      selected: useSelector(selectCartLocation),
    },
  };
  const choice = choices[openChoice];

  function saveChoice(id) {
    runAction(updateCart((cart) => ({ ...cart, [choice.field]: id })));
    if (openChoice === 'costCentre' && !choices.location.selected) onOpenChoice('location');
  }

  return (
    <ChipRow>
      {Object.entries(choices).map(([name, { icon, label, selected }]) => (
        <Chip
          key={name}
          icon={icon}
          label={selected?.name ?? label}
          accessibilityLabel={`${label}: ${selected?.name ?? t('forms.notChosen')}`}
          trailingIcon="chevron-down"
          onPress={() => onOpenChoice(name)}
        />
      ))}
      {choice ? (
        <OptionSheet
          title={choice.label}
          subtitle={choice.documents.length === 0 ? t('cart.noChoices') : t('cart.choiceHint')}
          options={buildOptions(choice.documents)}
          value={choice.selected?.id}
          onSelect={saveChoice}
          onClose={() => onOpenChoice(null)}
        />
      ) : null}
    </ChipRow>
  );
}
