export const terminalsRoutes = {};
