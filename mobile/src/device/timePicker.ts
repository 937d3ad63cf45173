export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  value: Date;
  /** The text of the button, on a platform whose picker is a dialog. */
  formattedValue: string;
  uses24HourClock: boolean;
  /** Receives `value` with the chosen hour and minute. */
  onChange: (value: Date) => void;
}
