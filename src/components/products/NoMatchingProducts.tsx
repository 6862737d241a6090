import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../design-system';
import type { ProductFilter } from './useProductFilter';

export function NoMatchingProducts<Status>({
  filter,
}: {
  filter: ProductFilter<Status>;
}): ReactNode {
  function clearFilter(): void {
    filter.setSearchText('');
    filter.setScope({});
  }

  return (
    <EmptyState
      icon={SearchX}
      title="No matching products"
      message="Try another name, SKU or filter."
      action={{
        label: 'Show all products',
        variant: 'secondary',
        onPress: clearFilter,
      }}
    />
  );
}
