import { use, useId, type ComponentProps, type ReactNode } from 'react';
import { useText } from '../frame/pageSettings';
import { frameText } from '../frame/text';
import { FormContext } from './Form';

interface Labelled {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface Option {
  value: string;
  label: string;
  hint?: string;
}

/** A field's values, its caption, the remarks under it, and the attributes that tie them together. */
function useField({ name, label, hint, isOptional }: Labelled) {
  const { values, errors } = use(FormContext);
  const { optional } = useText(frameText);
  const id = useId();
  const error = errors[name];
  const remarksId = error || hint ? `${id}remarks` : undefined;
  const caption = (
    <>
      {label} {isOptional && <span className="quiet">({optional})</span>}
    </>
  );
  const remarks = remarksId && (
    <div id={remarksId}>
      {error && <p className="error">{error}</p>}
      {hint && <small>{hint}</small>}
    </div>
  );
  return {
    caption,
    remarks,
    chosen: [values[name] ?? []].flat().map(String),
    ties: { name, 'aria-invalid': error ? true : undefined, 'aria-describedby': remarksId },
    labelled: (control: (id: string) => ReactNode) => (
      <div className="field">
        <label htmlFor={id}>{caption}</label>
        {control(id)}
        {remarks}
      </div>
    ),
  };
}

export const Field = ({
  name,
  label,
  hint,
  isOptional,
  ...input
}: Labelled & ComponentProps<'input'>) => {
  const { chosen, ties, labelled } = useField({ name, label, hint, isOptional });
  return labelled((id) => (
    <input id={id} autoComplete="off" defaultValue={chosen[0]} {...ties} {...input} />
  ));
};

export const Select = ({ options, ...field }: Labelled & { options: Option[] }) => {
  const { chosen, ties, labelled } = useField(field);
  return labelled((id) => (
    <select id={id} defaultValue={chosen[0]} {...ties}>
      {options.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  ));
};

const Tick = ({ label, hint, ...input }: Omit<Option, 'value'> & ComponentProps<'input'>) => (
  <label className="tick">
    <input {...input} />
    <span>
      {label} {hint && <small>{hint}</small>}
    </span>
  </label>
);

export const Checkbox = ({ name, label, hint }: Labelled) => {
  const { ties, remarks } = useField({ name, label });
  const isOn = Boolean(use(FormContext).values[name]);
  return (
    <div>
      <Tick type="checkbox" label={label} hint={hint} defaultChecked={isOn} {...ties} />
      {remarks}
    </div>
  );
};

/** Radio buttons for one of several, checkboxes for any of them. */
export const Choices = ({
  type,
  options,
  ...field
}: Labelled & { type: 'radio' | 'checkbox'; options: Option[] }) => {
  const { caption, remarks, chosen, ties } = useField(field);
  return (
    <fieldset className="field">
      <legend>{caption}</legend>
      <div className="choices">
        {options.map((option) => (
          <Tick
            key={option.value}
            type={type}
            defaultChecked={chosen.includes(option.value)}
            {...option}
            {...ties}
          />
        ))}
      </div>
      {remarks}
    </fieldset>
  );
};

export const Hidden = ({ name }: { name: string }) => (
  <input type="hidden" name={name} value={String(use(FormContext).values[name] ?? '')} />
);
