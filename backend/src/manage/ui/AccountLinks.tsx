import { LANGUAGES } from '@asara/contract/rules/language';
import { usePageSettings, useText } from '../frame/pageSettings';
import { frameText, LANGUAGE_NAMES } from '../frame/text';

/** In the app, the language and the sign-in are the app's own. */
export const AccountLinks = () => {
  const { language, isInApp, address = '' } = usePageSettings();
  const text = useText(frameText);
  if (isInApp) return null;
  return (
    <form className="account" method="post" action="/manage/language">
      <input type="hidden" name="next" value={address} />
      {LANGUAGES.filter((other) => other !== language).map((other) => (
        <button key={other} className="button plain" name="language" value={other} lang={other}>
          {LANGUAGE_NAMES[other]}
        </button>
      ))}
      <button className="button plain" formAction="/manage/sign-out">
        {text.signOut}
      </button>
    </form>
  );
};
