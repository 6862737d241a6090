import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import type { ReactNode } from 'react';
import { useListStandingOrdersQuery } from '../../../api/api.generated';
import { AddButton } from '../../../components/editor/AddButton';
import { QueryList } from '../../../components/QueryList';
import { QueryPlaceholder } from '../../../components/QueryView';
import {
  EmptyState,
  Header,
  ListDetailLayout,
  Screen,
  ScreenScroll,
  useSelection,
} from '../../../design-system';
import { EMPTY_CONTENT } from '../../../domain/basketContent';
import type { ScreenProps } from '../../../navigation/routeParams';
import { StandingOrderCard } from './StandingOrderCard';
import { StandingOrderDetail } from './StandingOrderDetail';

export function StandingOrdersScreen({
  route,
}: ScreenProps<'StandingOrders'>): ReactNode {
  const { standingOrderId, ...site } = route.params;
  const navigation = useNavigation();
  const selection = useSelection(standingOrderId);
  const query = useListStandingOrdersQuery({ siteId: site.siteId });
  const standingOrders = query.currentData?.items;

  function startStandingOrder(): void {
    navigation.navigate('StandingOrderEdit', {
      site,
      origin: 'standingOrders',
      initial: { ...EMPTY_CONTENT, weekdays: [] },
    });
  }

  function renderDetail(id: string): ReactNode {
    const standingOrder = standingOrders?.find(item => item.id === id);
    if (standingOrder) {
      return (
        <StandingOrderDetail
          site={site}
          standingOrder={standingOrder}
          query={query}
          onEnded={() => selection.selectId(null)}
        />
      );
    }
    return (
      <Screen
        header={<Header title="Standing order" subtitle={site.siteName} />}
      >
        <ScreenScroll>
          {query.isFetching || query.error ? (
            <QueryPlaceholder query={query} />
          ) : (
            <EmptyState
              icon={CalendarSync}
              title="This standing order has ended"
              message="It places no more orders."
            />
          )}
        </ScreenScroll>
      </Screen>
    );
  }

  const list = (
    <Screen
      header={
        <Header
          title="Standing orders"
          subtitle={site.siteName}
          trailing={
            <AddButton
              label="New standing order"
              onPress={startStandingOrder}
            />
          }
        />
      }
    >
      <QueryList
        query={query}
        items={standingOrders}
        variant="cards"
        getKey={item => item.id}
        renderItem={item => (
          <StandingOrderCard
            standingOrder={item}
            isSelected={item.id === selection.selectedId}
            onPress={() => selection.selectId(item.id)}
          />
        )}
        empty={
          <EmptyState
            icon={CalendarSync}
            title="No standing orders"
            message="Choose the products and days once, and each order is placed for you."
            action={{ label: 'Set one up', onPress: startStandingOrder }}
          />
        }
      />
    </Screen>
  );

  return (
    <ListDetailLayout
      selection={selection}
      list={list}
      renderDetail={renderDetail}
      placeholder={{
        icon: CalendarSync,
        title: 'Choose a standing order',
        message: 'Its products and recent deliveries appear here.',
      }}
    />
  );
}
