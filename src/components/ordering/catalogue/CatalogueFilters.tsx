import type { ReactNode } from 'react';
import { Chip, ChipRow, SearchField } from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { useActiveContext } from '../../../hooks/useActiveContext';
import { USUALS_ID } from './productGroups';
import type { ProductList } from './useProductList';

interface CatalogueFiltersProps {
  list: ProductList;
  onChange: () => void;
}

export function CatalogueFilters({
  list,
  onChange,
}: CatalogueFiltersProps): ReactNode {
  const isStaff = useActiveContext().membership.role === 'staff';
  const productCount = list.query.currentData?.products.length;
  if (!list.products || !productCount) {
    return null;
  }
  return (
    <>
      <SearchField
        placeholder={`Search ${formatCount(productCount, 'product')}`}
        value={list.searchText}
        onFocus={list.prepareSearch}
        onChangeText={text => {
          list.setSearchText(text);
          onChange();
        }}
      />
      <ChipRow>
        {list.groups.map(group => (
          <Chip
            key={group.id}
            label={
              isStaff && group.id === USUALS_ID ? 'Their usuals' : group.label
            }
            icon={group.icon}
            iconColor={group.iconColor}
            isSelected={group === list.selectedGroup}
            onPress={() => {
              list.selectGroup(group.id);
              onChange();
            }}
          />
        ))}
      </ChipRow>
    </>
  );
}
