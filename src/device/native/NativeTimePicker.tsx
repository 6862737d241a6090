import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { Platform } from 'react-native';
import {
  Button,
  ColorSchemeContext,
  Column,
  Dialog,
} from '../../design-system';
import type { TimePickerProps } from '../TimePicker';

const TIME_FORMAT = 'HH:mm';

// The library takes a Date. In UTC, no daylight saving change can skip the chosen time.
const TIME_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function parseTime(time: string): Date {
  return moment.utc(time, TIME_FORMAT).toDate();
}

function formatTime(date: Date): string {
  return moment.utc(date).format(TIME_FORMAT);
}

/** Uses the imperative API, because the component resets the dialog whenever a handler changes. */
function AndroidTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...TIME_OPTIONS,
      is24Hour: true,
      value: parseTime(initialTime),
      onValueChange: (_event, date) => onConfirm(formatTime(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}

function IosTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  const [value, setValue] = useState(() => parseTime(initialTime));
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <Button label="Done" onPress={() => onConfirm(formatTime(value))} />
      }
    >
      <Column align="center">
        <DateTimePicker
          {...TIME_OPTIONS}
          display="spinner"
          locale="en-GB"
          themeVariant={colorScheme}
          value={value}
          onValueChange={(_event, date) => setValue(date)}
        />
      </Column>
    </Dialog>
  );
}

export const NativeTimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
