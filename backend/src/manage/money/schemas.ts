import { MAX_RECORDED_CENTS } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import { formFields } from '../frame/formFields';

export const listQuery = z.object({
  page: formFields.pageNumber,
  search: formFields.search,
});

/** Parses typed euros to cents. */
export const amountField = formFields.euros.pipe(
  z.int().max(MAX_RECORDED_CENTS, 'amount_too_large'),
);
