import { createFormState } from '../frame/form';
import { MAX_SEARCH_LENGTH } from '../frame/formFields';
import { useText } from '../frame/pageSettings';
import { Hidden } from '../ui/fields';
import { Form } from '../ui/Form';
import { Icon } from '../ui/Icon';
import { moneyText } from './text';

interface SearchFormProps {
  action: string;
  label: string;
  search?: string;
  /** Query parameters that the search preserves. */
  preserved: Record<string, string | number>;
}

export const SearchForm = ({ action, label, search, preserved }: SearchFormProps) => (
  <Form method="get" action={action} state={createFormState(preserved)}>
    {Object.keys(preserved).map((name) => (
      <Hidden key={name} name={name} />
    ))}
    <div className="search field" role="search">
      <input
        type="search"
        name="search"
        aria-label={label}
        placeholder={label}
        defaultValue={search}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <button className="button soft" aria-label={useText(moneyText).search}>
        <Icon name="search" />
      </button>
    </div>
  </Form>
);
