export const bonusesRoutes = {};
