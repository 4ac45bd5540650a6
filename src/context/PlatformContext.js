// Hands the `platform` prop (keychain, camera, pickers and so on) to the components that need it.
import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);
