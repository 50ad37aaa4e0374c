import { createContext, useContext, useEffect } from 'react';

export const SheetGuardContext = createContext(null);

/** While `hasUnsentText`, the enclosing Sheet asks before it closes. It draws nothing. */
export const SheetGuard = ({ hasUnsentText }) => {
  const setIsGuarded = useContext(SheetGuardContext);
  useEffect(() => {
    setIsGuarded(hasUnsentText);
    return () => setIsGuarded(false);
  }, [hasUnsentText, setIsGuarded]);
  return null;
};
