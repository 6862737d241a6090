import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { EditorLayout } from '../../../components/editor/EditorLayout';
import { ProductEditor } from './ProductEditor';
import { ProductList } from './ProductList';

export function ProductsScreen(): ReactNode {
  return (
    <EditorLayout
      List={ProductList}
      Editor={ProductEditor}
      placeholder={{
        icon: Package,
        title: 'Choose a product',
        message: 'Its photo, prices and allergens appear here.',
      }}
    />
  );
}
