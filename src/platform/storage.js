// Unencrypted key-value storage. AsyncStorage's interface is the platform's.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const createStorage = () => createAsyncStorage('staffnook');
