// The routes of the approvals module.
export const approvalsRoutes = [];
