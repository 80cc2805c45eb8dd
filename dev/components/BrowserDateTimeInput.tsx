import { type ReactNode, useState } from 'react';
import { useTheme } from 'styled-components/native';

import type { DateTimeInputProps } from '../../src/component/platform/PlatformComponents';
import { getFontStyle, Text } from '../../src/component/theme/Text';
import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../src/utils/date/localDate';

/** Shows `displayText`, and the browser's own editable field while it has focus. */
export function BrowserDateTimeInput({ mode, label, value, displayText, onChange }: DateTimeInputProps): ReactNode {
  // A system picker never reports an incomplete value, such as the year 0020 on the way to 2027.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);
  const { fontFamily, fontSize } = getFontStyle('body', useTheme().fontScale);
  return (
    <div className="date-time-input">
      <Text aria-hidden>{displayText}</Text>
      <input
        type={mode}
        style={{ fontFamily, fontSize }}
        aria-label={label}
        value={incompleteValue ?? value}
        {...(mode === 'date' && { min: MIN_LOCAL_DATE, max: MAX_LOCAL_DATE })}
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
