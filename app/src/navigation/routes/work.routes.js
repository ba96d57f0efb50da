export const workRoutes = [];
