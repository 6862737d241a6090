import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type Customer,
  useGetCustomerQuery,
  useGetDeliveryScheduleQuery,
  useUpdateTradingTermsMutation,
} from '../../../../api/api.generated';
import { FormCard } from '../../../../components/forms/FormCard';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../../components/forms/FormSwitchRow';
import { INPUT_PROPS } from '../../../../components/forms/inputProps';
import { KEEP_EDITS } from '../../../../components/forms/resetOptions';
import { ScreenLoader } from '../../../../components/ScreenLoader';
import { WeekdayPicker } from '../../../../components/WeekdayPicker';
import { FormTextField, Header } from '../../../../design-system';
import { formatWeekdays } from '../../../../domain/weekdays';
import { useCloseWithToast } from '../../../../hooks/useCloseWithToast';
import type { ScreenProps } from '../../../../navigation/routeParams';
import {
  createTradingTermsFormValues,
  tradingTermsFormSchema,
} from './tradingTermsFormValues';

const TITLE = 'Trading terms';

function TradingTermsForm({ customer }: { customer: Customer }): ReactNode {
  const closeWithToast = useCloseWithToast();
  const [updateTradingTerms] = useUpdateTradingTermsMutation();
  const rules = useGetDeliveryScheduleQuery().currentData?.weekdays ?? [];
  const supplierWeekdays = formatWeekdays(rules.map(rule => rule.weekday));
  const form = useForm({
    resolver: zodResolver(tradingTermsFormSchema),
    values: createTradingTermsFormValues(customer),
    resetOptions: KEEP_EDITS,
  });
  const weekdays = useController({ control: form.control, name: 'weekdays' });
  return (
    <FormScreen
      header={<Header title={TITLE} subtitle={customer.name} />}
      form={form}
      revision={customer.revision}
      submitLabel="Save terms"
      saveValues={(tradingTermsInput, revision) =>
        updateTradingTerms({
          id: customer.id,
          revision,
          tradingTermsInput,
        }).unwrap()
      }
      onSaved={() => closeWithToast('Trading terms saved')}
    >
      <FormCard
        icon={ShoppingBasket}
        title="Order size"
        description="Staff can still take a smaller order"
      >
        <FormTextField
          form={form}
          name="minimumOrder"
          label="Minimum order"
          prefix="£"
          suffix="before VAT"
          placeholder="0.00"
          {...INPUT_PROPS.money}
        />
      </FormCard>
      <FormCard
        icon={CalendarDays}
        tone="green"
        title="Delivery days"
        description={supplierWeekdays && `Your usual week: ${supplierWeekdays}`}
      >
        <FormSwitchRow
          form={form}
          name="isWeekdayLimited"
          title="Only on certain days"
          subtitle="Such as the days you drive their way"
        />
        {form.watch('isWeekdayLimited') && (
          <WeekdayPicker
            label="Days they can order for"
            value={weekdays.field.value}
            onChange={weekdays.field.onChange}
            errorMessage={weekdays.fieldState.error?.message}
          />
        )}
      </FormCard>
      <FormCard icon={CirclePause} tone="warning" title="Credit control">
        <FormSwitchRow
          form={form}
          name="onHold"
          title="Account on hold"
          subtitle="Stops new orders and changes. Orders already placed still go ahead."
        />
      </FormCard>
    </FormScreen>
  );
}

export function TradingTermsScreen({
  route,
}: ScreenProps<'TradingTerms'>): ReactNode {
  const query = useGetCustomerQuery({ id: route.params.customerId });
  return (
    <ScreenLoader title={TITLE} query={query}>
      {customer => <TradingTermsForm customer={customer} />}
    </ScreenLoader>
  );
}
