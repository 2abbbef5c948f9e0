/// <reference types="expo/types/metro-require" />

// Metro turns these files into references that Image and expo-font accept.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
