import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { ListDetailLayout, useSelection } from '../../../design-system';
import { PriceListDetail } from './PriceListDetail';
import { PriceListIndex } from './PriceListIndex';

export function PriceListsScreen(): ReactNode {
  const selection = useSelection();
  return (
    <ListDetailLayout
      selection={selection}
      list={<PriceListIndex selection={selection} />}
      renderDetail={id => (
        <PriceListDetail id={id} onSelect={selection.selectId} />
      )}
      placeholder={{
        icon: Tags,
        title: 'Choose a price list',
        message: 'Its prices and customers appear here.',
      }}
    />
  );
}
