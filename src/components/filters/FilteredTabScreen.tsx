import type { ReactNode } from 'react';
import { Chip, ChipRow, Screen, SearchField } from '../../design-system';
import { TabHeader } from '../TabHeader';
import { SearchToggle } from './SearchToggle';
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
  return (
    <Screen
      header={
        <TabHeader
          title={title}
          trailing={
            <SearchToggle
              label={`Search ${title.toLowerCase()}`}
              value={search.text}
              onChange={search.setText}
            />
          }
        />
      }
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
