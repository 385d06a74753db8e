/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.mp3' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}
