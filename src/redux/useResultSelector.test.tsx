import { renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestContext } from '../../test/createTestContext';
import { useListVisitsQuery } from './care/visitEndpoints';
import { createStore } from './store';

test('a query hook renders its caller on mount and with the result, and not when the request starts', async () => {
  const store = createStore(createTestContext());
  const renderedData = [];
  renderHook(() => renderedData.push(useListVisitsQuery().data), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(renderedData.at(-1)).toEqual([]));
  expect(renderedData).toEqual([undefined, []]);
});
