/** A picker that is open while it is mounted. Values are "2027-07-15" or "19:20". */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
