/** A modal picker, open for as long as it is mounted. Times are HH:mm. */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onConfirm: (time: string) => void;
  onCancel: () => void;
}
