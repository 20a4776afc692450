declare module '@shopify/react-native-skia/lib/commonjs/skia/web' {
  export { JsiSkApi } from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}

declare module 'sql.js/dist/sql-wasm-inline.js';
