export const cardReadyRoutes = {};
