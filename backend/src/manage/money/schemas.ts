import { line } from '@asara/contract/schemas/fields';
import { MAX_RECORDED_CENTS } from '@asara/contract/schemas/giving';
import { z } from 'zod';
import { formFields } from '../frame/formFields';

export const MAX_SEARCH_LENGTH = 120;

export const listQuery = z.object({
  page: formFields.pageNumber,
  search: line(MAX_SEARCH_LENGTH).optional(),
});

/** Parses typed euros to cents. */
export const amountField = formFields.euros.pipe(
  z.int().max(MAX_RECORDED_CENTS, 'amount_too_large'),
);
