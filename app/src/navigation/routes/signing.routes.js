export const signingRoutes = [];
