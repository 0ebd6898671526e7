import { object, type ObjectSchema } from 'yup';

import { createTextSchema } from '../fieldSchemas';
import { MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { normalizeText } from '../text';
import type { RevenueBookHeader } from './types';

export const revenueBookHeaderSchema: ObjectSchema<RevenueBookHeader> = object({
  householdName: createTextSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_TEXT_LENGTH),
  taxCode: createTextSchema(MAX_REFERENCE_LENGTH),
  businessLocation: createTextSchema(MAX_TEXT_LENGTH),
});

export function normalizeRevenueBookHeader(header: RevenueBookHeader): RevenueBookHeader {
  return {
    householdName: normalizeText(header.householdName),
    address: normalizeText(header.address),
    taxCode: normalizeText(header.taxCode),
    businessLocation: normalizeText(header.businessLocation),
  };
}
