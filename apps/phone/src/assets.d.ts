// Metro turns an imported picture into its number among the app's assets.
declare module '*.png' {
  const asset: number;
  export default asset;
}
