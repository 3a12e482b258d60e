import { MAX_MEGABYTES, MAX_ROWS } from '../../roster/import/sheet';
import { useVisit } from '../frame/visit';
import { peopleText } from '../people/text';
import { Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Field } from '../ui/fields';
import { Form } from '../ui/Form';
import { Icon } from '../ui/Icon';
import { Page } from '../ui/Page';
import { importPagesText } from './text';

/** Without an `accept` list, iOS offers the camera, for which the app has no permission. */
const ACCEPTED_TYPES = [
  '.csv',
  '.tsv',
  '.txt',
  '.xlsx',
  'text/*',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const UploadPage = ({ problem }: { problem?: string }) => {
  const { language, href, format } = useVisit();
  const text = importPagesText[language];
  return (
    <Page
      title={text.title}
      lead={text.lead}
      back={{ path: '/people', label: peopleText[language].title }}
    >
      <Columns>
        <Card>
          <Form
            action={href('/people/import')}
            hasFile
            state={{ values: {}, errors: problem ? { file: problem } : {} }}
          >
            <Field
              name="file"
              type="file"
              accept={ACCEPTED_TYPES.join()}
              label={text.file}
              hint={text.fileHint(MAX_MEGABYTES, format.number(MAX_ROWS))}
            />
            <Submit label={text.showPreview} />
          </Form>
        </Card>
        <Card title={text.guideTitle}>
          <ul className="guide">
            {text.guide.map((advice) => (
              <li key={advice}>
                <Icon name="check" />
                {advice}
              </li>
            ))}
          </ul>
        </Card>
      </Columns>
    </Page>
  );
};
