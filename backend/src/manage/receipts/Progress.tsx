import type { Language } from '@asara/contract/rules/language';
import type { YearFigures } from '../../receipts/readReceipts';
import { useVisit } from '../frame/visit';
import { Card } from '../ui/Card';
import { receiptsText } from './text';

export const progressOf = ({ waiting, inRun }: YearFigures, language: Language) => ({
  value: inRun - waiting,
  max: inRun,
  words: receiptsText[language].progress(inRun - waiting, inRun),
});

export const Progress = ({ year, figures }: { year: number; figures: YearFigures }) => {
  const { language, href } = useVisit();
  const text = receiptsText[language];
  const { words, ...bar } = progressOf(figures, language);
  return (
    <Card title={text.making} lead={text.makingLead}>
      <div className="run" data-source={href('/receipts/progress', { year })}>
        <progress aria-label={text.making} {...bar} />
        <span>{words}</span>
      </div>
    </Card>
  );
};

export const progressStyles = `
.run { display: flex; align-items: center; gap: 16px; font-variant-numeric: tabular-nums; white-space: nowrap; }
.run progress { flex: 1; min-width: 0; height: 12px; overflow: hidden; appearance: none; border: 0; border-radius: 6px; background: var(--line); }
.run ::-webkit-progress-bar { background: none; }
.run ::-webkit-progress-value { border-radius: 6px; background: var(--blue); }
.run ::-moz-progress-bar { border-radius: 6px; background: var(--blue); }
`;

export const progressScript = `
for (const run of document.querySelectorAll('.run')) {
  const follow = async () => {
    const progress = await fetch(run.dataset.source).then((reply) => reply.ok && reply.json()).catch(() => null);
    if (progress) {
      const { value, max, words } = progress;
      if (value === max) return location.reload();
      Object.assign(run.firstElementChild, { max, value });
      run.lastElementChild.textContent = words;
    }
    setTimeout(follow, 1000);
  };
  setTimeout(follow, 1000);
}
`;
