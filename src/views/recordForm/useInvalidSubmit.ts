import { useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { FieldErrors } from '../../utils/form/validation';

interface InvalidSubmit {
  /** Pass it to `Screen`, which then scrolls to the first error. */
  invalidSubmitCount: number;
  /** Counts a refused submit and announces its `errors` to screen readers. */
  reportInvalidSubmit(errors: FieldErrors<string>): void;
}

export function useInvalidSubmit(): InvalidSubmit {
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const reportInvalidSubmit = useCallback((errors: FieldErrors<string>) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(Object.values(errors).filter(Boolean).join(' '));
    setInvalidSubmitCount(count => count + 1);
  }, []);
  return { invalidSubmitCount, reportInvalidSubmit };
}
