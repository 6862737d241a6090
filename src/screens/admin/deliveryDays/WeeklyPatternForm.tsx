import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  type CutoffRule,
  type DeliverySchedule,
  type PatternUpdate,
  useUpdateWeeklyPatternMutation,
} from '../../../api/api.generated';
import { FormCard } from '../../../components/forms/FormCard';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { KEEP_EDITS } from '../../../components/forms/resetOptions';
import { WeekdayPicker } from '../../../components/WeekdayPicker';
import { Banner, Header, useDialogs } from '../../../design-system';
import { formatDate } from '../../../domain/dates';
import { getWeekdayName } from '../../../domain/weekdays';
import { CutoffFields } from './CutoffFields';
import {
  createPatternFormValues,
  getWeekdayCutoff,
  toWeeklyPatternInput,
} from './patternFormValues';

interface WeeklyPatternFormProps {
  schedule: DeliverySchedule;
  onSaved: (message: string) => void;
}

export function WeeklyPatternForm({
  schedule,
  onSaved,
}: WeeklyPatternFormProps): ReactNode {
  const dialogs = useDialogs();
  const [updateWeeklyPattern] = useUpdateWeeklyPatternMutation();
  const form = useForm({
    values: createPatternFormValues(schedule),
    resetOptions: KEEP_EDITS,
  });
  const { control } = form;
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const uniformCutoff = useController({ control, name: 'uniformCutoff' }).field;
  const weekdayCutoffs = useController({
    control,
    name: 'weekdayCutoffs',
  }).field;
  const values = form.watch();

  function changeWeekdayCutoff(weekday: number, newRule: CutoffRule): void {
    weekdayCutoffs.onChange(
      weekdayCutoffs.value.map((rule, index) =>
        index === weekday - 1 ? newRule : rule,
      ),
    );
  }

  function handleSaved({ keptDates }: PatternUpdate): void {
    onSaved('Delivery days saved');
    if (keptDates.length > 0) {
      const dates = keptDates.map(date => formatDate(date)).join(', ');
      dialogs.showMessage({
        title: 'Dates with orders stay open',
        message: `There are already orders for ${dates}. To move or cancel them, choose the date under Changed dates.`,
      });
    }
  }

  return (
    <FormScreen
      header={
        <Header title="Your usual week" subtitle="Delivery days and cut-offs" />
      }
      form={form}
      revision={schedule.revision}
      submitLabel="Save delivery days"
      saveValues={(output, revision) =>
        updateWeeklyPattern({
          revision,
          weeklyPatternInput: toWeeklyPatternInput(output),
        }).unwrap()
      }
      onSaved={handleSaved}
    >
      <FormCard
        icon={Truck}
        title="Deliveries"
        description="Repeats every week"
      >
        <WeekdayPicker
          label="Days you deliver"
          hint={
            weekdays.value.length === 0
              ? 'With none chosen, customers can order only for dates you open yourself.'
              : undefined
          }
          value={weekdays.value}
          onChange={weekdays.onChange}
        />
      </FormCard>
      <FormCard
        icon={Clock}
        tone="orange"
        title="Cut-off"
        description="The last moment to place or change an order"
      >
        <FormSwitchRow
          form={form}
          name="isCutoffUniform"
          title="The same every day"
        />
        {values.isCutoffUniform ? (
          <CutoffFields
            value={uniformCutoff.value}
            onChange={uniformCutoff.onChange}
          />
        ) : (
          weekdays.value.map(weekday => (
            <CutoffFields
              key={weekday}
              weekdayName={getWeekdayName(weekday)}
              value={getWeekdayCutoff(values, weekday)}
              onChange={rule => changeWeekdayCutoff(weekday, rule)}
            />
          ))
        )}
      </FormCard>
      <Banner
        tone="brand"
        icon={Info}
        message="New cut-offs apply to open orders at once. Dates you changed in the calendar stay as they are."
      />
    </FormScreen>
  );
}
