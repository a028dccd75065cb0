export const pharmacyRoutes = [];
