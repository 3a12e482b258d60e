import { randomUUID } from 'node:crypto';
import { createContext, type ReactNode } from 'react';
import { createFormState, type FormState } from '../frame/form';
import { useText } from '../frame/pageSettings';
import { frameText } from '../frame/text';
import { Note } from './Note';

const BLANK = createFormState({});
export const FormContext = createContext(BLANK);

interface FormProps {
  /** For the `form` attribute of a button outside the form. */
  id?: string;
  action: string;
  state?: FormState;
  method?: 'get' | 'post';
  /** Sends `formId`, a uuid that is the same if the form is sent twice. */
  hasId?: boolean;
  hasFile?: boolean;
  /** Sends itself as soon as a field changes. */
  isLive?: boolean;
  children: ReactNode;
}

/** Its fields take their values and errors from `state`, by name. */
export const Form = ({
  id,
  action,
  state = BLANK,
  method = 'post',
  hasId,
  hasFile,
  isLive,
  children,
}: FormProps) => {
  const text = useText(frameText);
  const isLong = Object.keys(state.values).length > 4;
  const problem =
    state.problem ?? (isLong && Object.keys(state.errors).length > 0 && text.notSaved);
  return (
    <form
      id={id}
      className="form"
      noValidate
      action={action}
      method={method}
      encType={hasFile ? 'multipart/form-data' : undefined}
      data-live={isLive || undefined}
    >
      {problem && <Note tone="problem">{problem}</Note>}
      {hasId && (
        <input type="hidden" name="formId" value={String(state.values.formId ?? randomUUID())} />
      )}
      <FormContext value={state}>{children}</FormContext>
    </form>
  );
};
