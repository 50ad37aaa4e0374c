// Writes the part of Ionicons that the app uses: each glyph whose name is a string literal in its source.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const VENDOR_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const APP_DIRECTORY = new URL('../mobile/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('assets/icons/', APP_DIRECTORY);
const SOURCE_DIRECTORIES = ['components', 'constants', 'hooks', 'navigation', 'screens', 'utils'];
const LITERAL_PATTERN = /(?<=["'])[a-z-]+(?=["'])/g;

const listLiterals = async (directoryName) => {
  const directory = new URL(`${directoryName}/`, APP_DIRECTORY);
  const files = await readdir(directory, { recursive: true });
  const sourceFiles = files.filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'));
  const sources = await Promise.all(sourceFiles.map((file) => readFile(new URL(file, directory), 'utf8')));
  return sources.flatMap((source) => source.match(LITERAL_PATTERN) ?? []);
};

const literals = new Set((await Promise.all(SOURCE_DIRECTORIES.map(listLiterals))).flat());
const glyphs = Object.entries(require(`${VENDOR_DIRECTORY}/glyphmaps/Ionicons.json`)).filter(([name]) =>
  literals.has(name),
);
const font = await subsetFont(
  await readFile(require.resolve(`${VENDOR_DIRECTORY}/Fonts/Ionicons.ttf`)),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
  { targetFormat: 'truetype' },
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('ionicons.ttf', OUTPUT_DIRECTORY), font);
await writeFile(
  new URL('glyphs.json', OUTPUT_DIRECTORY),
  `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
);
