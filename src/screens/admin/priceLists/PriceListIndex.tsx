import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import {
  type PriceListSummary,
  useCreatePriceListMutation,
  useListPriceListsQuery,
} from '../../../api/api.generated';
import { AddButton } from '../../../components/editor/AddButton';
import { QueryList } from '../../../components/QueryList';
import {
  Badge,
  Card,
  Column,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  type Selection,
  Text,
  Touchable,
} from '../../../design-system';
import { formatCount, formatQuantity } from '../../../domain/quantities';
import { useNamePrompt } from '../../../hooks/useNamePrompt';

interface PriceListCardProps {
  priceList: PriceListSummary;
  selection: Selection;
}

function PriceListCard({
  priceList,
  selection,
}: PriceListCardProps): ReactNode {
  const { id, name, customerCount, pricedProductCount, unpricedProductCount } =
    priceList;
  const summary = `${formatCount(customerCount, 'customer')} · ${formatCount(pricedProductCount, 'price')}`;
  const unpricedLabel = `${formatQuantity(unpricedProductCount)} unpriced`;
  return (
    <Touchable
      label={[name, unpricedProductCount > 0 && unpricedLabel, summary]
        .filter(Boolean)
        .join(', ')}
      onPress={() => selection.selectId(id)}
    >
      <Card isHighlighted={id === selection.selectedId}>
        <Row gap="md">
          <IconTile icon={Tags} />
          <Column fill gap="xs">
            <Row>
              <Text variant="heading" fill>
                {name}
              </Text>
              {unpricedProductCount > 0 && (
                <Badge label={unpricedLabel} tone="warning" />
              )}
            </Row>
            <Text variant="caption">{summary}</Text>
          </Column>
        </Row>
        <ProgressBar
          label="Priced products"
          value={pricedProductCount}
          total={pricedProductCount + unpricedProductCount}
          color={unpricedProductCount > 0 ? 'brand' : 'successFill'}
        />
      </Card>
    </Touchable>
  );
}

function ImportLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title="Import from a spreadsheet"
        subtitle="Prices from Excel or CSV"
        leading={<IconTile icon={FileUp} tone="green" />}
        onPress={() => navigation.navigate('Import', { kind: 'products' })}
      />
    </RowGroup>
  );
}

export function PriceListIndex({
  selection,
}: {
  selection: Selection;
}): ReactNode {
  const query = useListPriceListsQuery();
  const promptForName = useNamePrompt();
  const [createPriceList] = useCreatePriceListMutation();

  function promptForPriceList(): void {
    promptForName({
      title: 'New price list',
      message:
        'It starts without prices. To start from another list, open that list and copy it.',
      label: 'Price list name',
      submitLabel: 'Create price list',
      async saveName(name) {
        const { id } = await createPriceList({
          createPriceListRequest: { name },
        }).unwrap();
        if (!selection.isUnsavedRef.current) {
          await selection.selectId(id);
        }
      },
    });
  }

  return (
    <Screen
      header={
        <Header
          title="Price lists"
          subtitle="What customers pay"
          trailing={
            <AddButton label="Add price list" onPress={promptForPriceList} />
          }
        />
      }
    >
      <QueryList
        query={query}
        items={query.currentData?.items}
        variant="cards"
        getKey={priceList => priceList.id}
        renderItem={priceList => (
          <PriceListCard priceList={priceList} selection={selection} />
        )}
        footer={Boolean(query.currentData?.items.length) && <ImportLink />}
        empty={
          <EmptyState
            icon={Tags}
            title="No price lists yet"
            message="A customer sees the products that have a price on their list."
            action={{
              label: 'Add your first price list',
              onPress: promptForPriceList,
            }}
          />
        }
      />
    </Screen>
  );
}
