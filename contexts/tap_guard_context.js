import { createContext, use } from 'react';

export const TapGuardContext = createContext(null);

export const useTapGuard = () => use(TapGuardContext);
