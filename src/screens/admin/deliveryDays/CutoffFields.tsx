import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CutoffRule } from '../../../api/api.generated';
import { PickerField, Row, SelectField } from '../../../design-system';
import { useDevice } from '../../../device/DeviceServices';
import { formatDaysBefore } from './cutoffRules';

const MAX_CUTOFF_DAYS_BEFORE = 14;

const DAYS_BEFORE_OPTIONS = Array.from(
  { length: MAX_CUTOFF_DAYS_BEFORE + 1 },
  (_, dayCount) => ({
    value: dayCount,
    label: formatDaysBefore(dayCount).replace(/^./, letter =>
      letter.toUpperCase(),
    ),
  }),
);

interface CutoffFieldsProps {
  /** Tells apart the fields of several weekdays. */
  weekdayName?: string;
  value: CutoffRule;
  onChange: (rule: CutoffRule) => void;
}

export function CutoffFields({
  weekdayName,
  value,
  onChange,
}: CutoffFieldsProps): ReactNode {
  const { TimePicker } = useDevice();
  const [isPickingTime, setIsPickingTime] = useState(false);

  function confirmTime(cutoffTime: string): void {
    setIsPickingTime(false);
    onChange({ ...value, cutoffTime });
  }

  return (
    <View>
      <Row wrap align="flex-end">
        <View style={styles.day}>
          <SelectField
            label={weekdayName ? `${weekdayName} closes` : 'Orders close'}
            options={DAYS_BEFORE_OPTIONS}
            value={value.cutoffDaysBefore}
            onChange={cutoffDaysBefore =>
              onChange({ ...value, cutoffDaysBefore })
            }
          />
        </View>
        <View style={styles.time}>
          <PickerField
            label="At"
            icon={Clock}
            valueText={value.cutoffTime}
            onPress={() => setIsPickingTime(true)}
          />
        </View>
      </Row>
      {isPickingTime && (
        <TimePicker
          title="Cut-off time"
          initialTime={value.cutoffTime}
          onConfirm={confirmTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexBasis: 168 },
  time: { flexGrow: 1, flexBasis: 104 },
});
