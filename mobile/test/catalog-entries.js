/** Returns `[key, text]` for each string of a nested catalog. An array's elements are `key[index]`. */
export const listCatalogEntries = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([name, value]) => {
    const key = prefix + name;
    if (Array.isArray(value)) return value.map((text, index) => [`${key}[${index}]`, text]);
    return typeof value === 'string' ? [[key, value]] : listCatalogEntries(value, `${key}.`);
  });
