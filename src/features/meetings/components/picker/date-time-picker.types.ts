export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
  /** The picker is open while it is mounted. */
  onClosed: () => void;
}
