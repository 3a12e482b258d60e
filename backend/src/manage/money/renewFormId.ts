import type { RequestError } from '../../requestError';
import type { FormState } from '../frame/form';

/**
 * After an `id_taken` error, moves its message to the top of the form and clears `formId`, so that
 * the next submission is a new record. Returns any other `form` unchanged.
 */
export function renewFormId(form: FormState, error?: RequestError): FormState {
  if (error?.code !== 'id_taken') return form;
  return {
    values: { ...form.values, formId: undefined },
    errors: {},
    problem: form.problem ?? Object.values(form.errors)[0],
  };
}
