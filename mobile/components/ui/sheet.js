import { useIsFocused } from '@react-navigation/native';

import { SheetModal } from './sheet-modal';

/**
 * A modal bottom sheet whose children scroll and have no side padding. `header` and `footer` stay fixed.
 * `isTall` gives it its full height, for content that changes as the user types.
 */
export const Sheet = ({ isVisible, ...props }) => {
  // A modal lies above every screen, so it would cover one that a link or the sign-in flow opens.
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <SheetModal {...props} /> : null;
};
