import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import {
  type Category,
  useListCategoriesQuery,
} from '../../../api/api.generated';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { AddButton } from '../../../components/editor/AddButton';
import type { EditorListProps } from '../../../components/editor/EditorLayout';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryList } from '../../../components/QueryList';
import {
  ActionBar,
  Button,
  EmptyState,
  Header,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../domain/quantities';
import { type CategoryOrder, useCategoryOrder } from './useCategoryOrder';

function OrderFooter({ order }: { order: CategoryOrder }): ReactNode {
  return (
    <>
      <ErrorBanner error={order.error} />
      <ActionBar>
        <Button
          label="Cancel"
          variant="neutral"
          fill
          onPress={order.cancelReordering}
        />
        <Button
          label="Save order"
          fill
          isLoading={order.isSaving}
          onPress={order.saveOrder}
        />
      </ActionBar>
    </>
  );
}

export function CategoryList({
  selectedId,
  onSelect,
  onCreate,
}: EditorListProps): ReactNode {
  const query = useListCategoriesQuery();
  const categories = query.currentData?.items;
  const order = useCategoryOrder(categories);
  const { draft, moveCategory } = order;

  function renderCategory(
    { id, name, icon, productCount }: Category,
    index: number,
  ): ReactNode {
    const moveButtons = draft && (
      <Row>
        <IconButton
          icon={ArrowUp}
          label={`Move ${name} up`}
          disabled={index === 0}
          onPress={() => moveCategory(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move ${name} down`}
          disabled={index === draft.length - 1}
          onPress={() => moveCategory(index, index + 1)}
        />
      </Row>
    );
    return (
      <ListRow
        title={name}
        subtitle={formatCount(productCount, 'product')}
        leading={<IconTile {...CATEGORY_ICONS[icon]} />}
        trailing={moveButtons}
        isSelected={id === selectedId}
        onPress={draft ? undefined : () => onSelect(id)}
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Categories"
          subtitle={categories && formatCount(categories.length, 'category')}
          trailing={
            !draft && <AddButton label="Add category" onPress={onCreate} />
          }
        />
      }
      footer={draft && <OrderFooter order={order} />}
    >
      <QueryList
        query={query}
        items={draft ?? categories}
        getKey={category => category.id}
        renderItem={renderCategory}
        header={
          categories &&
          categories.length > 1 && (
            <Row>
              <Text variant="caption" fill>
                Customers see categories in this order.
              </Text>
              <Button
                label="Reorder"
                icon={ArrowUpDown}
                variant="secondary"
                size="small"
                disabled={Boolean(draft)}
                onPress={order.startReordering}
              />
            </Row>
          )
        }
        empty={
          <EmptyState
            icon={LayoutGrid}
            title="No categories yet"
            message="Categories such as Meat and Dairy help customers find products."
            action={{ label: 'Add your first category', onPress: onCreate }}
          />
        }
      />
    </Screen>
  );
}
