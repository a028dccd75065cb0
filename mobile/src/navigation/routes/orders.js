export const ordersRoutes = [];
