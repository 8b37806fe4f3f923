// The bundler turns each of these files into a handle that the Expo libraries accept as a source.
declare module '*.m4a' {
  const asset: number;
  export default asset;
}

declare module '*.webp' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface Require {
    /** Bundles a whole folder; the result gives a file's asset and throws for an unknown one. */
    context(folder: string, deep: boolean, names: RegExp): (file: string) => number;
  }
}
