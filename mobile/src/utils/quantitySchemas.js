import { z } from 'zod';

import { i18n } from '../lib/i18n';
import { formatInteger } from './format';
import { parseInteger } from './parse';
import { buildRequiredText } from './schemas';

export const MAX_STOCK_QTY = 1_000_000;
const MAX_UNIT_PRICE = 1_000_000_000;

/** Typed text such as `1.500` or `Rp 12.500`, as a whole number from `min` to `max`. */
export function buildQuantity(min, max, formatErrorCode = 'wholeNumber') {
  return buildRequiredText(20).transform((text, context) => {
    const value = parseInteger(text);
    if (value >= min && value <= max) return value;
    const code = Number.isNaN(value) && !text.startsWith('-') ? formatErrorCode : 'range';
    context.addIssue(i18n.t(`fieldErrors.${code}`, { min: formatInteger(min), max: formatInteger(max) }));
    return z.NEVER;
  });
}

/** The text of a RupiahField, as a price or a cost. */
export const unitPriceText = buildQuantity(0, MAX_UNIT_PRICE, 'rupiahAmount');
