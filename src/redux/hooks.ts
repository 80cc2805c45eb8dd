import { useCallback } from 'react';

import { useDispatch, useSelector, useStore } from '../utils/libraries/reduxToolkit';
import type { Mutation } from './journalApi';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns a stable function that dispatches `mutation`. */
export function useMutation<Argument, Result>(
  mutation: Mutation<Argument, Result>,
): (argument: Argument) => Promise<Result> {
  const dispatch = useAppDispatch();
  return useCallback(argument => dispatch(mutation(argument)), [dispatch, mutation]);
}
