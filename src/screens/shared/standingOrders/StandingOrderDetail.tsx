import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactNode, useState } from 'react';
import type { StandingOrder } from '../../../api/api.generated';
import type { QueryState } from '../../../api/QueryState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { BasketTotals } from '../../../components/ordering/basket/BasketTotals';
import type { OrderSite } from '../../../components/ordering/BasketScope';
import { usePricedLines } from '../../../components/ordering/usePricedBasket';
import { QueryList } from '../../../components/QueryList';
import { describeSchedule } from '../../../components/standingOrders/standingOrderText';
import {
  ActionBar,
  Badge,
  Banner,
  Button,
  Column,
  Header,
  ListRow,
  RowGroup,
  Screen,
  SectionTitle,
  SummaryCard,
  Text,
} from '../../../design-system';
import { formatRelativeDate } from '../../../domain/dates';
import { useToday } from '../../../hooks/useSupplierTime';
import { OccurrenceList } from './OccurrenceList';
import { PauseDialog } from './PauseDialog';
import { StandingLineRow } from './StandingLineRow';
import { describePause, getStatusBadge } from './standingOrderStatus';
import { useStandingOrderActions } from './useStandingOrderActions';
import { WeekdayStrip } from './WeekdayStrip';

function ScheduleSummary({
  standingOrder,
}: {
  standingOrder: StandingOrder;
}): ReactNode {
  const today = useToday();
  const { nextDeliveryDate, weekdays, occurrences } = standingOrder;
  const pause = describePause(standingOrder, today);
  return (
    <>
      <SummaryCard>
        <Column accessible>
          <Text variant="caption" color="onGradientSecondary">
            Next order will be for
          </Text>
          <Text variant="title" color="onGradient">
            {nextDeliveryDate
              ? formatRelativeDate(nextDeliveryDate, today)
              : 'No date yet'}
          </Text>
        </Column>
        <WeekdayStrip weekdays={weekdays} surface="gradient" />
      </SummaryCard>
      {pause ? <Banner icon={CirclePause} message={pause} /> : null}
      <OccurrenceList
        title="Coming up"
        occurrences={occurrences
          .filter(({ deliveryDate }) => deliveryDate >= today)
          .reverse()}
      />
      <SectionTitle title="Each delivery" />
    </>
  );
}

interface StandingOrderDetailProps {
  site: OrderSite;
  standingOrder: StandingOrder;
  query: QueryState<unknown>;
  onEnded: () => void;
}

export function StandingOrderDetail({
  site,
  standingOrder,
  query,
  onEnded,
}: StandingOrderDetailProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { lines, note, poReference, occurrences } = standingOrder;
  const { catalogueQuery, productsById, totals } = usePricedLines(
    site.customerId,
    lines,
  );
  const actions = useStandingOrderActions(standingOrder, onEnded);
  const [isPauseDialogOpen, setIsPauseDialogOpen] = useState(false);
  const hasPrices = catalogueQuery.currentData !== undefined;

  function editStandingOrder(): void {
    navigation.navigate('StandingOrderEdit', {
      site,
      origin: 'standingOrders',
      initial: standingOrder,
    });
  }

  return (
    <Screen
      header={
        <Header
          title="Standing order"
          subtitle={describeSchedule(standingOrder.weekdays)}
          trailing={<Badge {...getStatusBadge(standingOrder, today)} />}
        />
      }
      footer={
        <>
          <ErrorBanner error={actions.error} />
          <ActionBar>
            {describePause(standingOrder, today) ? (
              <Button
                fill
                variant="secondary"
                label="Resume"
                isLoading={actions.isResuming}
                onPress={actions.resumeStandingOrder}
              />
            ) : (
              <Button
                fill
                variant="secondary"
                label="Pause"
                onPress={() => setIsPauseDialogOpen(true)}
              />
            )}
            <Button fill label="Edit" onPress={editStandingOrder} />
          </ActionBar>
        </>
      }
    >
      <QueryList
        query={hasPrices ? query : catalogueQuery}
        items={hasPrices ? lines : undefined}
        getKey={line => line.productId}
        renderItem={line => (
          <StandingLineRow
            line={line}
            product={productsById.get(line.productId)}
          />
        )}
        header={<ScheduleSummary standingOrder={standingOrder} />}
        footer={
          <>
            {note || poReference ? (
              <RowGroup>
                <ListRow
                  title={
                    poReference ? `PO number ${poReference}` : 'Order note'
                  }
                  subtitle={note}
                />
              </RowGroup>
            ) : null}
            {hasPrices && (
              <BasketTotals
                totals={totals}
                footnote="At today’s prices. Each order takes the prices of the day it is placed."
              />
            )}
            <OccurrenceList
              title="Earlier"
              occurrences={occurrences.filter(
                ({ deliveryDate }) => deliveryDate < today,
              )}
            />
            <Button
              variant="danger"
              label="End standing order"
              isLoading={actions.isEnding}
              onPress={actions.endStandingOrder}
            />
          </>
        }
      />
      {isPauseDialogOpen && (
        <PauseDialog
          standingOrder={standingOrder}
          onClose={() => setIsPauseDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
