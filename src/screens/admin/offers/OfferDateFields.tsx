import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/DateField';
import { FormCard } from '../../../components/forms/FormCard';
import { Row } from '../../../design-system';
import { addDays, countDaysBetween } from '../../../domain/dates';
import type { OfferForm } from './offerForm';

export function OfferDateFields({ form }: { form: OfferForm }): ReactNode {
  const { control } = form;
  const { field: startsOn } = useController({ control, name: 'startsOn' });
  const { field: endsOn, fieldState } = useController({
    control,
    name: 'endsOn',
  });

  /** A first day after the last day moves the whole period. */
  function changeFirstDay(date: string): void {
    if (date > endsOn.value) {
      endsOn.onChange(
        addDays(date, countDaysBetween(startsOn.value, endsOn.value)),
      );
    }
    startsOn.onChange(date);
  }

  return (
    <FormCard
      title="Dates"
      description="When it can be ordered"
      icon={CalendarRange}
      tone="orange"
    >
      <Row wrap align="flex-start">
        <View style={styles.field}>
          <DateField
            label="First day"
            value={startsOn.value}
            onChange={changeFirstDay}
          />
        </View>
        <View style={styles.field}>
          <DateField
            label="Last day"
            value={endsOn.value}
            onChange={endsOn.onChange}
            isDateEnabled={date => date >= startsOn.value}
            errorMessage={fieldState.error?.message}
          />
        </View>
      </Row>
    </FormCard>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 140 } });
