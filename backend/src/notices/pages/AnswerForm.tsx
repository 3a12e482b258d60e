import { LOCALES } from '@asara/contract/rules/language';
import { ANSWER_STATES, MINYAN, type AnswerState } from '@asara/contract/rules/minyan';
import { serviceName } from '@asara/contract/rules/serviceText';
import type { Service } from '@asara/contract/schemas/minyan';
import { SmallPage } from '../../pages/SmallPage';
import type { Addressee } from '../addressees';
import { noticeText } from '../text';

interface AnswerFormProps {
  holder: Addressee;
  service: Service;
  /** The button that was tapped in the mail. */
  intended?: AnswerState;
}

const ServiceFacts = ({ holder: { language, communityName }, service }: AnswerFormProps) => {
  const day = new Date(service.localDate).toLocaleDateString(LOCALES[language], {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return (
    <p>
      <strong>
        {noticeText[language].when(serviceName(service, language), day, service.localTime)}
      </strong>
      <br />
      {communityName}, {service.location}
    </p>
  );
};

export const AnswerForm = ({ holder, service, intended }: AnswerFormProps) => {
  const { language, name, countsTowardMinyan } = holder;
  const { status, myState, confirmedCount } = service;
  const text = noticeText[language];
  const facts = <ServiceFacts holder={holder} service={service} />;

  if (status === 'cancelled' || status === 'past') {
    return (
      <SmallPage language={language} title={text.closed[status]}>
        {facts}
      </SmallPage>
    );
  }

  const main = intended ?? myState ?? 'confirmed';
  const isAnswered = myState !== null && !intended;
  const isNeeded = myState === 'confirmed' && confirmedCount === MINYAN && countsTowardMinyan;
  const offered = [...new Set([main, ...ANSWER_STATES])];
  const form = (
    <form method="post">
      {myState && <p>{text.currentAnswer(text.answers[myState])}</p>}
      {isNeeded && <p className="quiet">{text.stayCounted}</p>}
      {offered.map((state) => (
        <button
          key={state}
          name="state"
          value={state}
          className={state === main ? 'button' : 'button soft'}
        >
          {text.answers[state]}
        </button>
      ))}
      {myState && (
        <button name="state" value="undo" className="button soft">
          {text.undo}
        </button>
      )}
    </form>
  );
  return (
    <SmallPage language={language} title={isAnswered ? text.mine[main] : text.question}>
      {facts}
      <h2>{text.count(confirmedCount)}</h2>
      <p className="quiet">{isAnswered ? text.recorded(name) : text.tapToAnswer(name)}</p>
      {/* With buttons here, the second half of a double tap would replace the answer. */}
      {isAnswered ? (
        <a className="button soft" href={`?state=${main}`}>
          {text.change}
        </a>
      ) : (
        form
      )}
    </SmallPage>
  );
};
