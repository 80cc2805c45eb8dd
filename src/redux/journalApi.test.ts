import { createTestContext } from '../../test/createTestContext';
import { defineMutation, defineQuery, journalApi } from './journalApi';
import { createStore } from './store';
import { subscribeToQuery } from './subscribeToQuery';

test('a mutation that fails after a partial write rejects, is logged once, and reloads a subscribed query', async () => {
  const context = createTestContext();
  const store = createStore(context);
  const error = new RangeError('value must be under 2');
  let storedValue = 1;
  const { endpoints } = journalApi.injectEndpoints({
    endpoints: build => ({ getValue: build.query(defineQuery(async () => storedValue)) }),
  });
  const loadedValues = [];
  const waitForQueries = () => Promise.all(store.dispatch(journalApi.util.getRunningQueriesThunk()));
  store.dispatch(subscribeToQuery(endpoints.getValue, value => loadedValues.push(value)));
  await waitForQueries();
  const setValueMutation = defineMutation(async (_context, value: number) => {
    storedValue = value;
    throw error;
  });

  await expect(store.dispatch(setValueMutation(2))).rejects.toBe(error);

  await waitForQueries();
  expect(loadedValues).toEqual([1, 2]);
  expect(await context.errorReporter.listEntries()).toHaveLength(1);
});
