import { dayKindOf, eveningOf } from '@asara/contract/rules/festivals';
import { NIGHTFALL_DEGREES } from '@asara/contract/rules/zmanim';
import type { Community } from '@asara/contract/schemas/communities';
import type { DayTimes } from '@asara/contract/schemas/zmanim';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { Colour } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatDegrees } from '@/lib/calendar/degrees';

/** In the far north, an evening time earlier than this belongs to the next date. */
const SMALL_HOURS_END = '06:00';

interface TimesOfDayProps {
  title: string;
  community: Community;
  date: string;
  times: DayTimes;
}

export const TimesOfDay = ({ title, community, date, times }: TimesOfDayProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const evening = eveningOf(date, community.inIsrael);
  const restEnds =
    dayKindOf(date, community.inIsrael) === 'yomTov' ? 'festivalEnds' : 'shabbatEnds';
  const nightfallBasis = t('calendar.bases.nightfall', {
    degrees: formatDegrees(NIGHTFALL_DEGREES, format.language),
  });

  return (
    <RowGroup title={title}>
      <TimeRow name={t('calendar.times.sunrise')} time={times.sunrise} isMorning />
      <TimeRow
        name={t('calendar.times.latestShema')}
        time={times.latestShema}
        basis={t('calendar.bases.latestShema')}
        isMorning
      />
      {evening === 'candlesBeforeSunset' && (
        <TimeRow
          name={t('calendar.times.candleLighting')}
          time={times.candleLighting}
          basis={t('calendar.bases.beforeSunset', { minutes: community.candleLightingMinutes })}
          whenNone={t('calendar.bases.askRabbi')}
          colour="brassText"
        />
      )}
      <TimeRow name={t('calendar.times.sunset')} time={times.sunset} />
      {evening === 'restEnds' ? (
        <TimeRow
          name={t(`calendar.times.${restEnds}`)}
          time={times.restEnds}
          basis={times.nightfall ? nightfallBasis : t('calendar.bases.solarMidnight')}
          colour="brassText"
        />
      ) : (
        <TimeRow
          name={t('calendar.times.nightfall')}
          time={times.nightfall}
          basis={nightfallBasis}
        />
      )}
      {evening === 'candlesAfterNightfall' && (
        <TimeRow
          name={t('calendar.times.candleLighting')}
          time={times.candleLighting}
          basis={t('calendar.bases.afterNightfall')}
          colour="brassText"
        />
      )}
    </RowGroup>
  );
};

interface TimeRowProps {
  name: string;
  time: string | null;
  basis?: string;
  whenNone?: string;
  isMorning?: boolean;
  colour?: Colour;
}

const TimeRow = ({ name, time, basis, whenNone, isMorning, colour }: TimeRowProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!time) return <Row title={name} subtitle={whenNone ?? t('calendar.bases.none')} />;
  return (
    <Row
      title={name}
      subtitle={format.line(
        basis,
        !isMorning && time < SMALL_HOURS_END && t('calendar.afterMidnight'),
      )}
      colour={colour}
      trailing={
        <Text variant="figure" colour={colour}>
          {time}
        </Text>
      }
    />
  );
};
