import { weakMapMemoize } from '@reduxjs/toolkit';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Divider } from '../components/Card';
import { ChoiceRow } from '../components/ChoiceRows';
import { Text } from '../components/Text';
import { SearchField } from '../fields/SearchField';
import { normalizeText } from '../normalizeText';
import { spacing } from '../tokens/layout';
import { Dialog } from './Dialog';

/** The half row shows that the list scrolls. */
const MAX_VISIBLE_OPTION_COUNT = 7.5;
const MIN_SEARCHABLE_OPTION_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues?: Value[];
  /** Keeps the dialog open after a selection. */
  isMultiple?: boolean;
  /** Replaces the list while the options load. */
  placeholder?: ReactNode;
  /** Replaces the default substring search. */
  searchOptions?: (searchText: string) => Option<Value>[];
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const getOptionText = weakMapMemoize(
  ({ label, description = '' }: Option<unknown>) =>
    normalizeText(`${label} ${description}`),
);

function filterOptions<Value>(
  options: readonly Option<Value>[],
  searchText: string,
): readonly Option<Value>[] {
  const term = normalizeText(searchText).trim();
  return term === ''
    ? options
    : options.filter(option => getOptionText(option).includes(term));
}

function estimateRowHeight(options: readonly Option<unknown>[]): number {
  if (options.some(option => option.leading)) {
    return 69;
  }
  return options.some(option => option.description) ? 65 : 57;
}

export function OptionDialog<Value>({
  title,
  options,
  selectedValues = [],
  isMultiple,
  placeholder,
  searchOptions,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches =
    searchOptions?.(searchText) ?? filterOptions(options, searchText);
  const rowHeight = estimateRowHeight(options);
  const listHeight =
    Math.min(Math.max(options.length, 1), MAX_VISIBLE_OPTION_COUNT) * rowHeight;

  function selectOption(value: Value): void {
    if (!isMultiple) {
      onClose();
    }
    onSelect(value);
  }

  if (placeholder) {
    return (
      <Dialog title={title} onClose={onClose}>
        {placeholder}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      isScrollable={false}
      actions={isMultiple && <Button label="Done" onPress={onClose} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          placeholder="Search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View style={[styles.list, { height: listHeight }]}>
        <FlashList
          data={matches}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Text color="textSecondary" align="center" style={styles.empty}>
              {searchText
                ? 'Nothing matches your search.'
                : 'Nothing to choose yet.'}
            </Text>
          }
          renderItem={({ item }) => (
            <ChoiceRow
              role={isMultiple ? 'checkbox' : 'radio'}
              title={item.label}
              subtitle={item.description}
              leading={item.leading}
              isChecked={selectedValues.includes(item.value)}
              onPress={() => selectOption(item.value)}
            />
          )}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, marginHorizontal: -spacing.md },
  empty: { padding: spacing.lg },
});
