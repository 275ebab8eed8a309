/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.woff2' {
  const url: string
  export default url
}
