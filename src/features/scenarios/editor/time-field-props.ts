/** Times are `HH:MM`. */
export type TimeFieldProps = { label: string; time: string; onChange: (time: string) => void };
