declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare module "*.jpg" {
  const assetId: number;
  export default assetId;
}

declare module "*.m4a" {
  const assetId: number;
  export default assetId;
}

declare module "*.ttf" {
  const assetId: number;
  export default assetId;
}
