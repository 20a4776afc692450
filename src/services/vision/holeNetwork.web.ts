import { Asset } from 'expo-asset';
import model from '@/assets/models/holes.tflite';
import { liteRtNetwork } from './liteRtNetwork';
import { networkLoader } from './networkLoader';

export const loadHoleNetwork = networkLoader(() => liteRtNetwork('/litert/', Asset.fromModule(model).uri));
