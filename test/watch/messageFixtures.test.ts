import { handleWatchMessages } from '../../src/api/watch/handleWatchMessages';
import { createStore } from '../../src/redux/store';
import { watchApi } from '../../src/redux/watch/watchEndpoints';
import { createTestContext } from '../createTestContext';
import messages from '../fixtures/watchMessages.json';

test('handleWatchMessages stores the fixture entries, and the phone answers with the fixture messages', async () => {
  const context = createTestContext();
  await handleWatchMessages(context, messages.entries);

  expect(await context.database.queryRows('SELECT symptom_id, severity, local_date FROM symptom_entry')).toEqual([
    { symptom_id: 'rash', severity: 10, local_date: '2027-01-06' },
  ]);
  expect(await context.database.queryRows('SELECT rating, local_date FROM fatigue_rating')).toEqual([
    { rating: 5, local_date: '2027-01-07' },
  ]);
  expect(context.watchTransport.acknowledgements.get()).toEqual([messages.acknowledgement]);
  const { data } = await createStore(context).dispatch(watchApi.endpoints.getWatchContext.initiate());
  expect(data).toEqual(messages.context);
});
