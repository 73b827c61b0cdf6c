// Metro turns an imported font into the number of a bundled asset.
declare module '@expo-google-fonts/roboto/*.ttf' {
  const asset: number
  export default asset
}
