import type { JournalContext } from '../api/JournalContext';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '../utils/libraries/reduxToolkit';
import { journalApi } from './journalApi';
import { dayLogDraftSlice } from './logging/dayLogDraftSlice';
import { entryDraftSlice } from './logging/entryDraftSlice';
import { settingsSlice } from './settings/settingsSlice';

const rootReducer = combineSlices(journalApi, settingsSlice, entryDraftSlice, dayLogDraftSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, JournalContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, JournalContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(context: JournalContext): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The state holds health data, which no browser extension or debugger should receive.
    devTools: false,
    middleware: getDefaultMiddleware =>
      // Both development checks traverse the whole cache on every action, ten years of chart data included.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(journalApi.middleware, createListenerMiddleware().middleware),
    // One render per frame: a query's start and result, and all the reloads after a write, then share a React pass.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'raf' } }),
  });
}
