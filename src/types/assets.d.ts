// Metro resolves an asset import to a registry id on devices and to a URL in browsers.
declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.md' {
  const assetModule: number | string;
  export default assetModule;
}
