import { Asset } from 'expo-asset';
import inspector from '@/assets/models/inspector.tflite';
import scout from '@/assets/models/scout.tflite';
import type { HoleNetworks } from '@/core/vision/holes/network';

export const modelAsset = (name: keyof HoleNetworks): Asset => Asset.fromModule({ scout, inspector }[name]);
