import { createContext, useContext, useEffect } from 'react';

export const SheetGuardContext = createContext(null);

/** While `hasUnsentText`, the enclosing Sheet asks before it closes. */
export const useSheetGuard = (hasUnsentText) => {
  const setIsGuarded = useContext(SheetGuardContext);
  useEffect(() => {
    setIsGuarded(hasUnsentText);
    return () => setIsGuarded(false);
  }, [hasUnsentText, setIsGuarded]);
};
