import { useState } from 'react';
import { Keyboard } from 'react-native';

interface InvalidSubmit {
  /** Pass it to `Screen`, which then scrolls to the first error and announces each one. */
  invalidSubmitCount: number;
  reportInvalidSubmit(): void;
}

export function useInvalidSubmit(): InvalidSubmit {
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  function reportInvalidSubmit(): void {
    Keyboard.dismiss();
    setInvalidSubmitCount(count => count + 1);
  }
  return { invalidSubmitCount, reportInvalidSubmit };
}
