/** Defined by webpack. */
declare const API_URL: string;

// webpack resolves these imports to the file's URL.
declare module '*.ttf';
declare module '*.wasm';
declare module '*.woff2';

declare module 'pdfjs-dist/webpack.mjs' {
  export * from 'pdfjs-dist';
}
