export {
  addListener,
  combineSlices,
  configureStore,
  createListenerMiddleware,
  createSlice,
  lruMemoize,
  miniSerializeError,
  type PayloadAction,
  prepareAutoBatched,
  type SerializedError,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
export {
  type BaseQueryApi,
  buildCreateApi,
  coreModule,
  fakeBaseQuery,
  reactHooksModule,
  skipToken,
} from '@reduxjs/toolkit/query/react';
export { Provider, shallowEqual, useDispatch, type UseSelector, useSelector, useStore } from 'react-redux';
