/** Returns the total cost of the lines of a goods receipt, in rupiah. */
export function sumCost(lines) {
  return lines.reduce((total, { qty, unitCost }) => total + qty * unitCost, 0);
}
