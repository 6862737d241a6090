import type { ReactNode } from 'react';
import type { Category } from '../../api/api.generated';
import { Chip, ChipRow, SearchField } from '../../design-system';
import { CATEGORY_ICONS } from '../categoryIcons';
import type { ProductFilter } from './useProductFilter';

interface ProductFilterBarProps<Status> {
  filter: ProductFilter<Status>;
  statuses: { status: Status; label: string }[];
  categories?: Category[];
}

export function ProductFilterBar<Status extends string>({
  filter,
  statuses,
  categories = [],
}: ProductFilterBarProps<Status>): ReactNode {
  const { searchText, setSearchText, scope, setScope } = filter;
  return (
    <>
      <SearchField
        placeholder="Search by name or SKU"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        <Chip
          label="All"
          isSelected={!scope.status && !scope.categoryId}
          onPress={() => setScope({})}
        />
        {statuses.map(({ status, label }) => (
          <Chip
            key={status}
            label={label}
            isSelected={scope.status === status}
            onPress={() => setScope({ status })}
          />
        ))}
        {categories.map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            icon={CATEGORY_ICONS[icon].icon}
            iconColor={CATEGORY_ICONS[icon].tone}
            isSelected={scope.categoryId === id}
            onPress={() => setScope({ categoryId: id })}
          />
        ))}
      </ChipRow>
    </>
  );
}
