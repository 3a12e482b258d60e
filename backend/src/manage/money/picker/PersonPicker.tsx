import { useId } from 'react';
import { MAX_SEARCH_LENGTH } from '../../frame/formFields';
import { useVisit } from '../../frame/visit';
import { Choices, Field, Hidden } from '../../ui/fields';
import { moneyText } from '../text';
import { NEW_VISITOR, type Candidate } from './resolvePerson';

export const SUGGESTIONS_PATH = '/money/suggestions';

interface PersonPickerProps {
  /** Prepended to the names of `pickerFields`. */
  prefix: string;
  /** Rendered as radio buttons, which need no script. */
  candidates?: Candidate[];
}

/** A combobox that searches the roster on the server, so the page size is independent of it. */
export const PersonPicker = ({ prefix, candidates }: PersonPickerProps) => {
  const { language, href } = useVisit();
  const { person, picker: text } = moneyText[language];
  const listboxId = useId();
  return (
    <div className="picker" data-url={href(SUGGESTIONS_PATH)} data-add-visitor={text.addVisitor}>
      <div className="picker-input">
        <Field
          name={`${prefix}name`}
          label={person}
          placeholder={text.placeholder}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="words"
          autoCorrect="off"
          spellCheck={false}
          enterKeyHint="next"
          role="combobox"
          aria-autocomplete="list"
          aria-expanded={false}
          aria-controls={listboxId}
        />
        <ul id={listboxId} role="listbox" aria-label={text.suggestions} hidden />
      </div>
      {candidates ? (
        <Choices
          type="radio"
          name={`${prefix}selection`}
          label={text.choose}
          options={[
            ...candidates.map(({ id, name, detail }) => ({ value: id, label: name, hint: detail })),
            { value: NEW_VISITOR, label: text.addVisitor },
          ]}
        />
      ) : (
        <Hidden name={`${prefix}selection`} />
      )}
      <div className="picker-visitor">
        <Field name={`${prefix}email`} type="email" label={text.visitorEmail} isOptional />
      </div>
    </div>
  );
};

export const pickerStyles = `
.picker { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }
.picker-input { position: relative; }
.picker [role='combobox'] { scroll-margin-top: 48px; }
.picker [role='listbox'] { position: absolute; z-index: 2; inset: calc(100% + 4px) 0 auto; padding: 4px; list-style: none;
  border: 1px solid var(--blue); border-radius: 14px; background: var(--card); box-shadow: 0 8px 24px #141A2640; }
.picker [role='option'] { display: grid; align-content: center; min-height: 48px; padding: 4px 10px; border-radius: 10px;
  line-height: 1.25; overflow-wrap: anywhere; cursor: pointer; }
.picker [role='option']:is(:hover, :active, [aria-selected='true']) { background: var(--blueWash); }
.picker [role='option']:last-child { color: var(--blue); font-weight: 600; }
.picker-visitor { display: none; }
.picker:has([value='${NEW_VISITOR}']:is([type='hidden'], :checked)) .picker-visitor,
.picker-visitor:has([aria-invalid]) { display: block; }
`;
