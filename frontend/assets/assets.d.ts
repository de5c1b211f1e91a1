/** On the web, Metro turns an imported file into its address. */
declare module '*.woff2' {
  const address: string;
  export default address;
}

declare module '*.wasm' {
  const address: string;
  export default address;
}
