// The hub. Its first route is where the app opens after sign-in.
export const homeRoutes = [];
