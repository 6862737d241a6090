import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { EditorLayout } from '../../../components/editor/EditorLayout';
import { CategoryEditor } from './CategoryEditor';
import { CategoryList } from './CategoryList';

export function CategoriesScreen(): ReactNode {
  return (
    <EditorLayout
      List={CategoryList}
      Editor={CategoryEditor}
      placeholder={{
        icon: LayoutGrid,
        title: 'Choose a category',
        message: 'Its name and icon appear here.',
      }}
    />
  );
}
