/** Lets Node import JSON without `with { type: "json" }`, as Metro, tsx and Vitest do. */
export const resolve = async (specifier, context, nextResolve) => {
  const resolution = await nextResolve(specifier, context)
  return resolution.url.endsWith(".json")
    ? { ...resolution, importAttributes: { type: "json" } }
    : resolution
}
