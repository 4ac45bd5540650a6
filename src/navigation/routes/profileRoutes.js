// The routes of the profile module.
export const profileRoutes = [];
