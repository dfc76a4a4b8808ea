// On the web, Metro turns an imported asset into its address.
declare module "*.ttf" {
  const url: string
  export default url
}

declare module "*.wasm" {
  const url: string
  export default url
}

/** Metro replaces these with the values they have when it bundles. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string; EXPO_PUBLIC_API_PORT?: string } }
