/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export type DatePickerProps = {
  date: string;
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
};
