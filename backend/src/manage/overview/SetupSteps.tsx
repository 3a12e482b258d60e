import type { SetupStep } from '../frame/section';
import { useVisit } from '../frame/visit';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { overviewText } from './text';

export const SetupSteps = ({ steps }: { steps: SetupStep[] }) => {
  const { language, href } = useVisit();
  const text = overviewText[language];
  const left = steps.filter(({ isDone }) => !isDone);
  if (left.length === 0) return null;
  const done = steps.length - left.length;
  return (
    <Card title={text.setup} lead={text.progress(done, steps.length)}>
      <ol className="steps">
        {left.map(({ title, why, path }, index) => (
          <li key={title}>
            <a href={href(path)}>
              <b aria-hidden="true">{done + index + 1}</b>
              <span>
                {title} <small>{why}</small>
              </span>
              <Icon name="forward" />
            </a>
          </li>
        ))}
      </ol>
    </Card>
  );
};
