export const topUpRoutes = {};
