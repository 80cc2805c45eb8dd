import { useState, type ReactNode } from 'react';

import type { DateTimeInputProps } from '../../src/component/platform/PlatformComponents';

/** Shows `displayText`, and the browser's own editable field while it has focus. */
export function BrowserDateTimeInput({ mode, label, value, displayText, onChange }: DateTimeInputProps): ReactNode {
  // A system picker never reports an incomplete value, such as the year 0020 on the way to 2027.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);
  return (
    <div className="date-time-input">
      <span aria-hidden>{displayText}</span>
      <input
        type={mode}
        aria-label={label}
        value={incompleteValue ?? value}
        {...(mode === 'date' && { min: '1900-01-01', max: '9999-12-31' })}
        onChange={({ target }) => {
          const isComplete = target.value !== '' && target.validity.valid;
          setIncompleteValue(isComplete ? null : target.value);
          if (isComplete) onChange(target.value);
        }}
        onBlur={() => setIncompleteValue(null)}
      />
    </div>
  );
}
