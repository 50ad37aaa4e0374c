import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '../assets/icons/glyphs.json';
import font from '../assets/icons/ionicons.ttf';

/** The Ionicons that the source names. After using a new name, run `npm run generate`. */
export const Ionicons = createIconSet(glyphs, 'sefer-ionicons', font);
