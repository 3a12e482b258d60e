import { palettes } from '@asara/contract/palette';
import { ringDots } from '@asara/contract/rules/ring';
import { serviceName } from '@asara/contract/rules/serviceText';
import { loadPdfLibrary } from '../../pages/pdf';
import type { Visit } from '../frame/visit';
import type { Week } from './readWeek';
import { weekText } from './text';

const colours = palettes.light;

/** From the largest type to the smallest. The first that holds the week on one page is taken. */
const ROOMY = { perLine: 3, lines: 9, scale: 1 };
const TIGHT = { perLine: 6, lines: 21, scale: 0.52 };
const DENSITIES = [ROOMY, { perLine: 4, lines: 14, scale: 0.75 }, TIGHT];
const MOST_IN_A_DAY = (TIGHT.lines / 7) * TIGHT.perLine;

/** One A4 page for the door. It is a PDF because a web view cannot print. */
export async function drawTimetable({ community, language, format }: Visit, week: Week) {
  const { Circle, Document, Page, Svg, Text, View, renderToBuffer } = await loadPdfLibrary();
  const text = weekText[language];
  const days = week.days.map((day) => ({
    ...day,
    services: day.services.filter(({ status }) => status !== 'cancelled'),
  }));
  const linesAt = (perLine: number) =>
    days.reduce((lines, day) => lines + Math.max(1, Math.ceil(day.services.length / perLine)), 0);
  const { perLine, scale } =
    DENSITIES.find((density) => linesAt(density.perLine) <= density.lines) ?? TIGHT;
  const oneLine = { maxLines: 1, textOverflow: 'ellipsis' } as const;
  const display = { fontFamily: 'Sora', fontWeight: 500 };

  return renderToBuffer(
    <Document title={`${text.timetable} · ${community.name}`} language={language}>
      <Page size="A4" style={{ padding: 36, fontFamily: 'Heebo', color: colours.text }}>
        <View style={{ flexDirection: 'row', alignItems: 'center', gap: 18, marginBottom: 16 }}>
          <Svg width={64} height={64} viewBox="0 0 100 100">
            {ringDots(50, 41).map(({ x, y }, index, dots) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={8}
                fill={index === dots.length - 1 ? colours.brass : colours.blue}
              />
            ))}
          </Svg>
          <View style={{ flex: 1 }}>
            <Text
              style={{
                ...oneLine,
                fontSize: community.name.length > 30 ? 16 : 26,
                maxLines: 2,
                fontWeight: 700,
                color: colours.blue,
              }}
            >
              {community.name}
            </Text>
            <Text style={{ fontSize: 14 }}>{`${text.timetable} · ${week.span}`}</Text>
          </View>
        </View>
        {days.map(({ date, name, remark, services }, index) => (
          <View
            key={date}
            style={{
              flexGrow: 1,
              flexDirection: 'row',
              alignItems: 'center',
              paddingHorizontal: 10,
              borderTop: `1 solid ${colours.line}`,
              backgroundColor: index === days.length - 1 ? colours.brassWash : colours.card,
            }}
          >
            <View style={{ width: 140 }}>
              <Text style={{ ...display, fontSize: 16 }}>{name}</Text>
              <Text style={{ fontSize: 11, color: colours.quiet }}>{format.dayAndMonth(date)}</Text>
              {remark && (
                <Text style={{ fontSize: 11, fontWeight: 700, color: colours.brassText }}>
                  {remark}
                </Text>
              )}
              {services.length > MOST_IN_A_DAY && (
                <Text style={{ fontSize: 8 }}>{text.more(services.length - MOST_IN_A_DAY)}</Text>
              )}
            </View>
            <View style={{ flex: 1, flexDirection: 'row', flexWrap: 'wrap' }}>
              {services.slice(0, MOST_IN_A_DAY).map((service) => (
                <View
                  key={service.id}
                  style={{
                    width: `${Math.floor(100 / perLine)}%`,
                    paddingRight: 6,
                    paddingVertical: 2 * scale,
                  }}
                >
                  <Text
                    style={{
                      ...display,
                      fontSize: 19 * scale,
                      lineHeight: 1.15,
                      color: colours.blue,
                    }}
                  >
                    {service.localTime}
                  </Text>
                  <Text style={{ ...oneLine, fontSize: 13 * scale, lineHeight: 1.25 }}>
                    {serviceName(service, language)}
                  </Text>
                  <Text
                    style={{
                      ...oneLine,
                      fontSize: 10 * scale,
                      lineHeight: 1.25,
                      color: colours.quiet,
                    }}
                  >
                    {service.location}
                  </Text>
                </View>
              ))}
              {services.length === 0 && (
                <Text style={{ fontSize: 12, color: colours.quiet }}>{text.noService}</Text>
              )}
            </View>
          </View>
        ))}
        <Text style={{ marginTop: 14, fontSize: 11, textAlign: 'center', color: colours.quiet }}>
          {text.footnote}
        </Text>
      </Page>
    </Document>,
  );
}
