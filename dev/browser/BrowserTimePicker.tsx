import { type ReactNode, useContext, useState } from 'react';
import {
  Button,
  ColorSchemeContext,
  Dialog,
  fonts,
  radius,
  spacing,
  useColors,
} from '../../src/design-system';
import type { TimePickerProps } from '../../src/device/TimePicker';

export function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [time, setTime] = useState(initialTime);
  const style = {
    colorScheme,
    padding: spacing.lg,
    border: 0,
    borderRadius: radius.control,
    background: colors.muted,
    color: colors.text,
    font: `28px ${fonts.bold}`,
  };
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <Button label="Done" disabled={!time} onPress={() => onConfirm(time)} />
      }
    >
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={event => setTime(event.target.value)}
        style={style}
      />
    </Dialog>
  );
}
