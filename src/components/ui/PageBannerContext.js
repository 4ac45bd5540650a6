// The element that every PageLayout below shows under its header, such as the offline banner.
import { createContext } from 'react';

export const PageBannerContext = createContext(null);
