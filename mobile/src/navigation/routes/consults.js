export const consultsRoutes = [];
