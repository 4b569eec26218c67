import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { CardList } from './CardList';
import { filterBySearch } from '../utils/text';
import { SearchField } from './forms/SearchField';
import { Icon, IconTile } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { NoResults } from './States';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

function OptionRow({ option, isSelected, role, onPress }) {
  return (
    <ListRow
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      leading={option.icon ? <IconTile icon={option.icon} tone={option.tone} size={36} /> : null}
      title={option.label}
      titleColor={option.isDestructive ? 'danger' : 'text'}
      subtitle={option.detail}
      trailing={isSelected ? <Icon name="check-circle" size={22} /> : option.trailing}
      onPress={onPress}
    />
  );
}

function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
      </View>
      <CardList
        items={filterBySearch(options, query, (option) => option.label)}
        getKey={(option) => options.indexOf(option)}
        renderItem={renderOption}
        empty={<NoResults onClear={() => setQuery('')} />}
      />
    </>
  );
}

/** Picks one of `options`, which are `{ value, label, detail, icon, tone, trailing }`, and then closes. */
export function OptionSheet({ title, subtitle, options, value, footer, onSelect, onClose }) {
  const isLong = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const renderOption = (option) => (
    <OptionRow
      key={options.indexOf(option)}
      option={option}
      role="radio"
      isSelected={option.value === value}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  return (
    <Sheet title={title} subtitle={subtitle} tall={isLong} footer={footer} onClose={onClose}>
      {isLong ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

/** A menu of `actions`, which are `{ label, detail, icon, isDestructive, onPress }`. Falsy entries are skipped. */
export function ActionSheet({ title, subtitle, actions, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map((action, index) => (
          <OptionRow
            key={index}
            option={{ ...action, tone: action.isDestructive ? 'danger' : 'primary' }}
            role="button"
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Turns named documents, such as suppliers or locations, into options. */
export function buildOptions(documents) {
  return documents.map((document) => ({ value: document.id, label: document.name }));
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
