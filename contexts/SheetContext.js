import { createContext, useContext, useEffect, useState } from 'react';

const SheetContext = createContext(null);

export function SheetProvider({ children }) {
  const openCountState = useState(0);
  return <SheetContext value={openCountState}>{children}</SheetContext>;
}

export function useIsSheetOpen() {
  const [openCount] = useContext(SheetContext);
  return openCount > 0;
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet() {
  const [, setOpenCount] = useContext(SheetContext);
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}
