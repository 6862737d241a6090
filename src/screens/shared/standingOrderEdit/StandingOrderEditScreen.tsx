import type { ReactNode } from 'react';
import { BasketActionBar } from '../../../components/ordering/basket/BasketActionBar';
import { BasketEditor } from '../../../components/ordering/BasketEditor';
import { BasketScope } from '../../../components/ordering/BasketScope';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { Card, Header } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { formatWeekdays } from '../../../domain/weekdays';
import type { RootRoutes, ScreenProps } from '../../../navigation/routeParams';
import {
  type StandingOrderForm,
  useStandingOrderForm,
} from './useStandingOrderForm';

function describeWeekdays(
  { firstDeliveryDate, takenWeekdays }: StandingOrderForm,
  isNew: boolean,
): string {
  return [
    isNew &&
      firstDeliveryDate &&
      `First delivery: ${formatDate(firstDeliveryDate)}.`,
    takenWeekdays.length > 0 &&
      `Already on a standing order: ${formatWeekdays(takenWeekdays)}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

function StandingOrderEditor(
  params: RootRoutes['StandingOrderEdit'],
): ReactNode {
  const form = useStandingOrderForm(params);
  const isNew = params.initial.id === undefined;
  const hasWeekdays = form.weekdays.length > 0;
  const hasLines = form.submission.basket.lines.length > 0;
  return (
    <BasketEditor
      header={
        <Header
          title={isNew ? 'New standing order' : 'Edit standing order'}
          subtitle={params.site.siteName}
        />
      }
      panelTitle="Standing order"
      fields={
        <Card padding="md">
          <WeekdayPicker
            label="Deliver every"
            value={form.weekdays}
            onChange={form.setWeekdays}
            isWeekdayEnabled={form.isWeekdayEnabled}
            hint={describeWeekdays(form, isNew)}
            errorMessage={
              hasLines && !hasWeekdays ? 'Choose at least one day.' : undefined
            }
          />
        </Card>
      }
      emptyTitle="Choose the products"
      footnote={
        isNew
          ? 'Each order is placed for you at that day’s prices. You can change or cancel it until its cut-off.'
          : 'Changes apply to future orders. Orders already placed stay as they are.'
      }
      footer={
        <BasketActionBar
          submission={form.submission}
          label={isNew ? 'Start' : 'Save'}
          disabled={!hasWeekdays}
          onSubmit={form.saveStandingOrder}
          onReload={form.reloadStandingOrder}
        />
      }
    />
  );
}

export function StandingOrderEditScreen({
  route: { params },
}: ScreenProps<'StandingOrderEdit'>): ReactNode {
  return (
    <BasketScope site={params.site} draftKey="standingOrder">
      <StandingOrderEditor {...params} />
    </BasketScope>
  );
}
