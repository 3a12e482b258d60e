import { hash } from 'node:crypto';
import type { Language } from '@asara/contract/rules/language';
import type { FastifyError, FastifyReply } from 'fastify';
import type { z } from 'zod';
import { toRequestError } from '../../http/errors';
import type { RequestError } from '../../requestError';
import type { Outcome } from './section';
import { frameText } from './text';
import type { Visit } from './visit';

/** What a form shows: its values, an error for each field at error, and one for the whole. */
export interface FormState {
  values: Record<string, unknown>;
  errors: Record<string, string>;
  problem?: string;
}

export const createFormState = (values: object): FormState => ({
  values: { ...values },
  errors: {},
});

interface Submission<Schema extends z.ZodType> {
  schema: Schema;
  /** Words for the codes of the refusals that `save` may throw, and for the schema's own messages. */
  problems?: Record<string, string>;
  /** The field that shows a refusal which names none. Without it, the top of the form does. */
  refusalsAt?: string;
  save(data: z.output<Schema>): Promise<Outcome>;
  /** Draws the form again, with what was typed and what is wrong with it. */
  redraw(form: FormState, refusal?: RequestError): Outcome | Promise<Outcome>;
}

function wordIssue(issue: z.core.$ZodIssue, typed: unknown, language: Language): string {
  const text = frameText[language];
  if (String(typed ?? '').trim() === '') return text.problems.required;
  if (issue.code === 'too_big') {
    return (issue.origin === 'string' ? text.tooLong : text.atMost)(Number(issue.maximum));
  }
  if (issue.code === 'too_small') return text.atLeast(Number(issue.minimum));
  if (issue.code === 'invalid_format' && issue.format === 'date') return text.problems.date;
  return /email/i.test(issue.path.join()) ? text.problems.email : text.problems.invalid;
}

export async function tryForm<Schema extends z.ZodType>(
  reply: FastifyReply,
  language: Language,
  { schema, problems, refusalsAt, save, redraw }: Submission<Schema>,
): Promise<Outcome> {
  const common = frameText[language].problems;
  const words: Record<string, string> = { ...common, ...problems };
  const values: FormState['values'] = { ...(reply.request.body as object) };
  const parsed = schema.safeParse(values);
  if (!parsed.success) {
    const errors: FormState['errors'] = {};
    for (const issue of parsed.error.issues) {
      // An item of a list is at error under its own name if it has one, else under the list's.
      const path = issue.path.join('.');
      const field = Array.isArray(values[String(issue.path[0])]) ? String(issue.path[0]) : path;
      errors[field] ??= words[issue.message] ?? wordIssue(issue, values[field], language);
    }
    reply.code(400);
    return redraw({ values, errors, problem: errors[''] });
  }

  try {
    return await save(parsed.data);
  } catch (error) {
    const refusal = toRequestError(error as FastifyError, reply.request);
    if (!words[refusal.code] && [401, 403, 404].includes(refusal.status)) throw error;
    const problem =
      words[refusal.code] ?? (refusal.details.field ? common.invalid : common.refused);
    const field = refusal.details.field ?? refusalsAt;
    reply.code(refusal.status);
    return redraw(
      field ? { values, errors: { [field]: problem } } : { values, errors: {}, problem },
      refusal,
    );
  }
}

/** Checks a posted form and saves it, or draws it again with what was typed. */
export const submit = <Schema extends z.ZodType>(visit: Visit, submission: Submission<Schema>) =>
  tryForm(visit.reply, visit.language, submission);

/**
 * The id for what a form creates: the same if the form is sent twice, but another if its user went
 * back to it and typed something else.
 */
export const idOfSubmission = (formId: string, content: unknown) =>
  hash('sha256', JSON.stringify([formId, content])).replace(
    /(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
