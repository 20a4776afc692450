import { liteRtNetwork } from './liteRtNetwork';
import { modelAsset } from './modelAssets';
import { networkLoader } from './networkLoader';

export const loadHoleNetworks = networkLoader((name, sidePx) =>
  liteRtNetwork('/litert/', modelAsset(name).uri, sidePx),
);
