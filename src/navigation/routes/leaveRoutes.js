// The routes of the leave module.
export const leaveRoutes = [];
