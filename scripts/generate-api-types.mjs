// Writes the app's API types and input limits from server/openapi.yaml.
import { readFile, writeFile } from 'node:fs/promises';

import openapiTypeScript, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minItems', 'maxItems'];

const resolvePath = (path) => new URL(`../${path}`, import.meta.url);

const getLimits = (schema) =>
  Object.fromEntries(Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));

const documentUrl = resolvePath('server/openapi.yaml');
await writeFile(resolvePath('mobile/types/api.d.ts'), astToString(await openapiTypeScript(documentUrl)));

const { schemas } = parse(await readFile(documentUrl, 'utf8')).components;
const limits = Object.entries(schemas)
  .map(([name, schema]) => [name, getLimits(schema)])
  .filter(([, schemaLimits]) => Object.keys(schemaLimits).length > 0);
await writeFile(
  resolvePath('mobile/constants/input-limits.json'),
  `${JSON.stringify(Object.fromEntries(limits), null, 2)}\n`,
);
