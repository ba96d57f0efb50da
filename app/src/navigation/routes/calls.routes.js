export const callRoutes = [];
