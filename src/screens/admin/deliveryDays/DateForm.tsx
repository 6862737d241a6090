import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type CutoffRule,
  type DeliverySchedule,
  useOpenDeliveryDateMutation,
} from '../../../api/api.generated';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { KEEP_EDITS } from '../../../components/forms/resetOptions';
import { Banner, Button, Header } from '../../../design-system';
import { addDays, formatDate, formatRelativeDate } from '../../../domain/dates';
import { useSupplierTime, useToday } from '../../../hooks/useSupplierTime';
import { CutoffFields } from './CutoffFields';
import {
  findPatternRule,
  formatCutoffRule,
  getDayCutoffRule,
  getDefaultCutoffRule,
  isSameCutoffRule,
} from './cutoffRules';
import { DateSummary } from './DateSummary';
import { findScheduledDay, getDayKind } from './dayKinds';

function PassedCutoffWarning({
  date,
  rule,
}: {
  date: string;
  rule: CutoffRule;
}): ReactNode {
  // `now` starts with the supplier's wall-clock date and time, so the two compare as text.
  const wallClockCutoff = `${addDays(date, -rule.cutoffDaysBefore)}T${rule.cutoffTime}`;
  const hasPassed = useSupplierTime(now => wallClockCutoff <= now);
  return (
    hasPassed && (
      <Banner message="That time has passed, so orders for this date close as soon as you save." />
    )
  );
}

interface DateFormProps {
  schedule: DeliverySchedule;
  date: string;
  onSaved: (message: string) => void;
}

export function DateForm({
  schedule,
  date,
  onSaved,
}: DateFormProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [openDeliveryDate] = useOpenDeliveryDateMutation();
  const day = findScheduledDay(schedule, date);
  const patternRule = findPatternRule(schedule, date);
  const form = useForm({
    values: {
      cutoffRule: day?.open
        ? getDayCutoffRule(day)
        : (patternRule ?? getDefaultCutoffRule(schedule)),
    },
    resetOptions: KEEP_EDITS,
  });
  const { field } = useController({
    control: form.control,
    name: 'cutoffRule',
  });
  return (
    <FormScreen
      header={
        <Header
          title={formatRelativeDate(date, today)}
          subtitle={day && getDayKind(schedule, day).label}
        />
      }
      form={form}
      submitLabel={day?.open ? 'Save cut-off' : 'Open this date'}
      saveValues={({ cutoffRule }) =>
        openDeliveryDate({ date, cutoffRule }).unwrap()
      }
      onSaved={() =>
        onSaved(day?.open ? 'Cut-off saved' : `${formatDate(date)} is open`)
      }
      secondaryButton={
        day?.open && (
          <Button
            label="Close date"
            variant="danger"
            fill
            onPress={() => navigation.navigate('CloseDeliveryDate', { date })}
          />
        )
      }
    >
      <DateSummary day={day} />
      <FormCard
        icon={Clock}
        tone="orange"
        title="Cut-off for this date"
        description={patternRule && `Usually ${formatCutoffRule(patternRule)}`}
      >
        <CutoffFields value={field.value} onChange={field.onChange} />
        {(form.formState.isDirty || !day?.open) && (
          <PassedCutoffWarning date={date} rule={field.value} />
        )}
        {patternRule && !isSameCutoffRule(patternRule, field.value) && (
          <Button
            label="Use the usual cut-off"
            icon={RotateCcw}
            variant="secondary"
            size="small"
            onPress={() => field.onChange(patternRule)}
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
