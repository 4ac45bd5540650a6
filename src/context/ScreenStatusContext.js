// Lets a screen's query tell the banner under the header how current its data is.
import { createContext } from 'react';

/** The value is a function that takes `{ updatedAt, hasRefreshFailed, refetch }`. */
export const ScreenStatusContext = createContext(() => {});
