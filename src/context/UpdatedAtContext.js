// Lets a screen's query tell the offline banner when its data was last updated.
import { createContext } from 'react';

/** The value is a function that takes epoch milliseconds. */
export const UpdatedAtContext = createContext(() => {});
