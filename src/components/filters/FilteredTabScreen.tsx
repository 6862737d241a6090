import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Chip,
  ChipRow,
  IconButton,
  Screen,
  SearchField,
} from '../../design-system';
import { TabHeader } from '../ContextHeader';
import type { TabSearch } from './useTabSearch';

interface FilteredTabScreenProps<Filter> {
  title: string;
  search: TabSearch;
  searchPlaceholder: string;
  filters: readonly { value: Filter; label: string }[];
  selectedFilter: Filter;
  onSelectFilter: (filter: Filter) => void;
  /** A QueryList. */
  children: ReactNode;
}

/** A tab whose list has filter chips, and a search field that opens from the header. */
export function FilteredTabScreen<Filter>({
  title,
  search,
  searchPlaceholder,
  filters,
  selectedFilter,
  onSelectFilter,
  children,
}: FilteredTabScreenProps<Filter>): ReactNode {
  const searchButton =
    search.text === null ? (
      <IconButton
        icon={Search}
        label={`Search ${title.toLowerCase()}`}
        onPress={() => search.setText('')}
      />
    ) : (
      <IconButton
        icon={X}
        label="Close search"
        onPress={() => search.setText(null)}
      />
    );
  return (
    <Screen
      header={<TabHeader title={title} trailing={searchButton} />}
      toolbar={
        <>
          {search.text !== null && (
            <SearchField
              autoFocus
              placeholder={searchPlaceholder}
              value={search.text}
              onChangeText={search.setText}
            />
          )}
          <ChipRow>
            {filters.map(({ value, label }) => (
              <Chip
                key={String(value)}
                label={label}
                isSelected={value === selectedFilter}
                onPress={() => onSelectFilter(value)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      {children}
    </Screen>
  );
}
