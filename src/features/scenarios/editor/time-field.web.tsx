import type { ReactElement } from 'react';

import { useScheme } from '@/lib/theme/use-theme';

import type { TimeFieldProps } from './time-field-props';

/** The browser's own time input, since datetimepicker draws nothing there. */
export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  return (
    <label className="flex justify-center rounded-2xl bg-sunken py-4">
      <input
        type="time"
        aria-label={label}
        defaultValue={time}
        // It is empty while half typed.
        onChange={({ target }) => target.value && onChange(target.value)}
        className="border-0 bg-transparent font-bold text-[48px] text-ink tabular-nums outline-none"
        style={{ colorScheme: useScheme() }}
      />
    </label>
  );
}
