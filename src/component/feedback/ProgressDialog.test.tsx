import { act, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { createObservable } from '../../utils/state/observable';
import { LIGHT_PALETTE } from '../../utils/tokens/colors';
import { ProgressBar } from './ProgressDialog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ProgressBar given 1% every 3 ms renders every 100 ms and ends at 100%', () => {
  const progress = createObservable(0);
  const formatCaption = jest.fn(percent => `${percent}%`);
  render(
    <ThemeProvider theme={{ ...LIGHT_PALETTE, fontScale: 1 }}>
      <ProgressBar label="Restoring" progress={progress} formatCaption={formatCaption} />
    </ThemeProvider>,
  );
  for (let percent = 1; percent <= 100; percent++) {
    act(() => jest.advanceTimersByTime(3));
    progress.set(percent / 100);
  }
  act(() => jest.runAllTimers());
  expect(formatCaption.mock.calls.flat()).toEqual([0, 33, 67, 100]);
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({ now: 100 });
});
