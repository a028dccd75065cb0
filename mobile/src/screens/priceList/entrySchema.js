import { z } from 'zod';

import { formatInteger } from '../../utils/format';
import { unitPriceText } from '../../utils/quantitySchemas';
import { buildOptionalText, buildRequiredText, requiredChoice } from '../../utils/schemas';
import { rangeText, refineUniqueNames, unitText } from '../orders/resultSchema';

/** A blank price stays unset, which differs from a price of 0. */
const priceText = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(unitPriceText.optional());

const analyteSchema = z.object({ name: buildRequiredText(80), unit: unitText, range: rangeText, maleRange: rangeText });

const FIELDS_BY_KIND = {
  consultation: { unitId: requiredChoice },
  bedDay: { unitId: requiredChoice },
  procedure: { icd9cm: requiredChoice },
  test: {
    orderKind: requiredChoice,
    category: buildOptionalText(60),
    analytes: z.array(analyteSchema).superRefine(refineUniqueNames),
  },
};

/** The parsed values have only the fields of `kind`. */
export function buildEntrySchema(kind) {
  return z.object({ name: buildRequiredText(120), price: priceText, ...FIELDS_BY_KIND[kind] });
}

export function buildAnalyteValues({ name = '', unit = '', range = '', maleRange = '' } = {}) {
  return { name, unit, range, maleRange };
}

export function buildEntryValues({
  name = '',
  price,
  unitId = null,
  icd9cm = null,
  orderKind = null,
  category = '',
  analytes = [],
}) {
  return {
    name,
    price: price === undefined ? '' : formatInteger(price),
    unitId,
    icd9cm,
    orderKind,
    category,
    analytes: analytes.map(buildAnalyteValues),
  };
}
