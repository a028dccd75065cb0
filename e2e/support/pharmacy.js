const { randomUUID } = require('node:crypto');

/** Next year, so that its months are always in the future. */
const NEXT_YEAR = new Date().getFullYear() + 1;

/** Adds an item with `batches` (`{ batch, expiry, qty }`) in the pharmacy. */
async function stockItem({ pharmacist }, fields, batches) {
  const defaults = { id: randomUUID(), form: 'Tablet', unit: 'tablet', minStock: 0, price: 1000 };
  const item = await pharmacist.post('/items', { ...defaults, ...fields });
  const lines = batches.map((batch) => ({
    itemId: item.id,
    batch: 'A-100',
    expiry: `${NEXT_YEAR}-12`,
    unitCost: 700,
    ...batch,
  }));
  await pharmacist.post('/goods-receipts', {
    id: randomUUID(),
    supplier: 'PT Sehat Farma',
    invoiceNo: item.name,
    lines,
  });
  return item;
}

/** Opens an outpatient visit, and submits a prescription of `qty` units of `item` in it. */
async function queuePrescription(facility, item, qty) {
  const { visit } = await facility.createVisit({ unitKind: 'outpatient' });
  const items = [{ itemId: item.id, qty, dose: '1 tablet', frequency: 'twice a day', days: 4 }];
  return facility.doctor.post('/prescriptions', { id: randomUUID(), visitId: visit.id, items });
}

module.exports = { NEXT_YEAR, queuePrescription, stockItem };
