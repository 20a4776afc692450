import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreList } from '@/types/sync.types';

const KEY = 'stores';

export async function readStoreList(): Promise<StoreList | null> {
  const text = await AsyncStorage.getItem(KEY);
  return text ? (JSON.parse(text) as StoreList) : null;
}

export const writeStoreList = (list: StoreList): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(list));
