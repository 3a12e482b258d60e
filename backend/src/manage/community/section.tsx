import { LANGUAGES } from '@asara/contract/rules/language';
import { TEFILLIN_DEGREES } from '@asara/contract/rules/zmanim';
import { communityFields } from '@asara/contract/schemas/communities';
import { z } from 'zod';
import { changeSettings } from '../../communities/changeSettings';
import { settingLabels } from '../../communities/text';
import { calendarDayOf } from '../../zmanim/days';
import { createFormState, submit, type FormState } from '../frame/form';
import type { Section } from '../frame/section';
import { frameText, LANGUAGE_NAMES } from '../frame/text';
import { formFields } from '../frame/formFields';
import { useVisit, type Visit } from '../frame/visit';
import { Actions, Submit } from '../ui/buttons';
import { Card, Columns } from '../ui/Card';
import { Checkbox, Choices, Field, Select } from '../ui/fields';
import { Form } from '../ui/Form';
import { Page } from '../ui/Page';
import { coordinatePasteScript, createCoordinateSchema } from './coordinates';
import { communityText } from './text';
import { TimesCheck } from './TimesCheck';

const TIMEZONES = Intl.supportedValuesOf('timeZone');

const settingsForm = z
  .object({
    ...communityFields,
    language: z.enum(LANGUAGES),
    latitude: createCoordinateSchema('latitude', communityFields.latitude.unwrap()),
    longitude: createCoordinateSchema('longitude', communityFields.longitude.unwrap()),
    inIsrael: formFields.checkbox,
    tefillinDegrees: z.enum(TEFILLIN_DEGREES.map(String)).transform(Number),
    candleLightingMinutes: formFields.number(z.number().int().min(10).max(60)),
  })
  .superRefine(({ latitude, longitude }, check) => {
    if ((latitude === null) === (longitude === null)) return;
    const path = [latitude === null ? 'latitude' : 'longitude'];
    check.addIssue({ code: 'custom', path, message: 'both_or_neither' });
  });

const CommunityPage = ({ form }: { form: FormState }) => {
  const { language, community, href, format, today } = useVisit();
  const text = communityText[language];
  const labels = settingLabels[language];
  const zones = [...new Set([community.timezone, ...TIMEZONES])].sort();
  function getTefillinHint(tefillinDegrees: number) {
    const time = calendarDayOf({ ...community, tefillinDegrees }, today).times?.tefillinTime;
    return time ? text.timeToday(time) : undefined;
  }
  return (
    <Page title={text.title}>
      <TimesCheck />
      <Form action={href('/community')} state={form}>
        <Card title={text.place} lead={text.placeHint}>
          <Columns>
            {/* A phone's decimal keypad has no minus sign, so these keep the full one. */}
            <Field name="latitude" label={labels.latitude} hint={text.example('48.8566')} />
            <Field name="longitude" label={labels.longitude} hint={text.example('2.3522')} />
            <Select
              name="timezone"
              label={labels.timezone}
              options={zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }))}
            />
          </Columns>
          <Checkbox name="inIsrael" label={labels.inIsrael} hint={text.israelHint} />
        </Card>
        <Columns>
          <Card title={text.customs}>
            <Choices
              name="tefillinDegrees"
              type="radio"
              label={labels.tefillinDegrees}
              hint={text.tefillinHint}
              options={TEFILLIN_DEGREES.toSorted().map((degrees) => ({
                value: String(degrees),
                label: `${format.number(degrees)}°`,
                hint: getTefillinHint(degrees),
              }))}
            />
            <Field
              name="candleLightingMinutes"
              inputMode="numeric"
              label={labels.candleLightingMinutes}
              hint={text.candlesHint}
            />
          </Card>
          <Card title={text.identity}>
            <Columns>
              <Field name="name" label={labels.name} />
              <Field name="city" label={labels.city} />
            </Columns>
            <Choices
              name="language"
              type="radio"
              label={labels.language}
              hint={text.languageHint}
              options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            />
          </Card>
        </Columns>
        <Actions>
          <Submit label={frameText[language].save} />
        </Actions>
      </Form>
    </Page>
  );
};

const saveSettings = (visit: Visit) =>
  submit(visit, {
    schema: settingsForm,
    problems: communityText[visit.language].problems,
    async save(settings) {
      await changeSettings(visit.context, visit.caller, visit.community.id, settings);
      return visit.redirect('/community', communityText[visit.language].saved);
    },
    redraw: (form) => <CommunityPage form={form} />,
  });

export const communitySection: Section = {
  navigation: [
    {
      path: '/community',
      needs: 'administer',
      icon: 'house',
      label: (language) => communityText[language].title,
    },
  ],
  stylesheet: `
.times { display: grid; grid-template-columns: repeat(auto-fit, minmax(92px, 1fr)); align-items: end; gap: 12px; font-size: 0.9375rem; }
.times dd { font: 300 clamp(1.5rem, 3vw, 2rem) Sora, sans-serif; letter-spacing: -0.03em; }`,
  script: coordinatePasteScript,

  routes(pages) {
    pages.get('/community', 'administer', ({ community }) => (
      <CommunityPage form={createFormState(community)} />
    ));
    pages.post('/community', 'administer', saveSettings);
  },
};
