import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const EXCLUDED_PATH_PATTERN = /(^|\/)(node_modules|\.expo|dist|test)\/|[._]test\.(js|go)$/;

/** Returns the text of each file under `directory`, a path from the project's root, without tests. */
export const readSourceFiles = (directory, extension) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => file.endsWith(extension) && !EXCLUDED_PATH_PATTERN.test(file))
    .map((file) => readFileSync(path.join(ROOT_DIRECTORY, directory, file), 'utf8'));

/** Returns the server's Amharic messages: its `Am` fields, and its string literals that end a sentence. */
export const listServerMessages = () =>
  readSourceFiles('server/internal', '.go')
    .flatMap((source) => [...source.matchAll(/(\bAm: +)?"((?:[^"\\\n]|\\.)*)"/g)])
    .filter(([, fieldName, text]) => fieldName || text.includes('።'))
    .map(([, , text]) => text.replace(/%(\[\d\])?(\.\d)?[a-z]|\\n/g, ' '));
