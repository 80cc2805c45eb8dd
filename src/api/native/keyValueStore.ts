import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../platform/KeyValueStore';

export const keyValueStore: KeyValueStore = createAsyncStorage('settings');
