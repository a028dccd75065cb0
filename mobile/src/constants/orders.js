export const ORDER_KIND_MODULES = { lab: 'laboratory', radiology: 'radiology' };

export const ORDER_MODULES = Object.values(ORDER_KIND_MODULES);

export const ORDER_READERS = ['doctor', 'nurse', 'labStaff'];

export const ORDERING_ACCESS = { roles: ['doctor'], modules: ORDER_MODULES };
