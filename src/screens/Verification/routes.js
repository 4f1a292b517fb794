export const verificationRoutes = {};
