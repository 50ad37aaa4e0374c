/** Returns `[key, text]` for each string of a nested catalog. */
export const listCatalogEntries = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listCatalogEntries(value, `${prefix}${name}.`),
  );
