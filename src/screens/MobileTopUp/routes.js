export const mobileTopUpRoutes = {};
