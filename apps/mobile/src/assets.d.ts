declare module '*.catalogue' {
  const asset: number;
  export default asset;
}
