import type { Unsubscribe } from '../utils/device/types';
import { addListener } from '../utils/libraries/reduxToolkit';
import type { AppThunk, RootState } from './store';

/** Calls `listener` each time the result of `selectValue` changes. It serves work that has no screen. */
export function subscribeToValue<Value>(
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): AppThunk<Unsubscribe> {
  return dispatch =>
    dispatch(
      addListener.withTypes<RootState>()({
        predicate: (_action, state, previousState) => selectValue(state) !== selectValue(previousState),
        effect: (_action, { getState }) => listener(selectValue(getState())),
      }),
    ) as unknown as Unsubscribe;
}
