import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestContext } from '../../test/createTestContext';
import { invalidateQueries } from './journalApi';
import { createStore } from './store';
import { useFormData } from './useFormData';

function renderFormData() {
  const context = createTestContext();
  const store = createStore(context);
  const requests = [];
  const loadValues = () => new Promise((resolve, reject) => requests.push({ resolve, reject }));
  const hook = renderHook(date => useFormData(loadValues, date), {
    initialProps: '2027-01-07',
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { ...hook, context, store, requests };
}

test('useFormData keeps the previous data while another argument loads, and ignores an outdated result', async () => {
  const { result, rerender, requests } = renderFormData();
  await act(async () => requests[0].resolve({ day: 7 }));
  rerender('2027-01-06');
  rerender('2027-01-05');
  expect(result.current).toMatchObject({ data: { day: 7 }, isFetching: true });

  await act(async () => requests[2].resolve({ day: 5 }));
  await act(async () => requests[1].resolve({ day: 6 }));
  expect(result.current).toMatchObject({ data: { day: 5 }, isFetching: false });
});

test('useFormData logs a failure, loads again on refetch, and does not reload after a write', async () => {
  const { result, context, store, requests } = renderFormData();
  await act(async () => requests[0].reject(new RangeError('date must exist')));
  expect(result.current.isError).toBe(true);
  expect(await context.errorReporter.listEntries()).toHaveLength(1);

  void result.current.refetch();
  await act(async () => requests[1].resolve({ day: 7 }));
  await act(async () => store.dispatch(invalidateQueries()));
  expect(result.current).toMatchObject({ data: { day: 7 }, isError: false });
  expect(requests).toHaveLength(2);
});
