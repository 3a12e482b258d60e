import { palettes } from '@asara/contract/palette';
import { ringDots } from '@asara/contract/rules/ring';
import { serviceName } from '@asara/contract/rules/serviceText';
import { loadPdfLibrary } from '../../pages/pdf';
import type { Visit } from '../frame/visit';
import type { Week } from './readWeek';
import { weekText } from './text';

const colours = palettes.light;

/** Heights in points. A4 is 842, less the margins, the header and the footer. */
const BODY_HEIGHT = 650;
const SERVICE_HEIGHT = 59;
const DAY_LABEL_HEIGHT = 42;
const DAY_NOTE_HEIGHT = 14;
const MAX_SERVICES_PER_DAY = 18;
const MAX_ONE_LINE_NAME_LENGTH = 12;

const DENSEST_GRID = { columnCount: 6, scale: 0.52 };
const GRIDS = [
  { columnCount: 3, scale: 1.25 },
  { columnCount: 3, scale: 1 },
  { columnCount: 4, scale: 0.75 },
  DENSEST_GRID,
];

/** Returns the grid with the largest type that fits `days` on one page. */
function chooseGrid(days: Week['days']) {
  const getHeight = ({ columnCount, scale }: typeof DENSEST_GRID) =>
    days.reduce((height, { services, occasion, remark }) => {
      const noteLineCount = (occasion ? 2 : 0) + (remark ? 1 : 0);
      const labelHeight = DAY_LABEL_HEIGHT + noteLineCount * DAY_NOTE_HEIGHT;
      const gridHeight = Math.ceil(services.length / columnCount) * SERVICE_HEIGHT * scale;
      return height + Math.max(labelHeight, gridHeight);
    }, 0);
  return GRIDS.find((grid) => getHeight(grid) <= BODY_HEIGHT) ?? DENSEST_GRID;
}

/** One A4 page for the door. It is a PDF because a web view cannot print. */
export async function drawTimetable({ community, language, format }: Visit, week: Week) {
  const { Circle, Document, Page, Svg, Text, View, renderToBuffer } = await loadPdfLibrary();
  const text = weekText[language];
  const days = week.days.map((day) => ({
    ...day,
    services: day.services.filter(({ status }) => status !== 'cancelled'),
  }));
  const { columnCount, scale } = chooseGrid(days);
  const oneLine = { maxLines: 1, textOverflow: 'ellipsis' } as const;
  const getNameStyle = (name: string) =>
    name.length > MAX_ONE_LINE_NAME_LENGTH && scale > DENSEST_GRID.scale
      ? { ...oneLine, maxLines: 2, fontSize: 9 * scale, lineHeight: 1.1 }
      : { ...oneLine, fontSize: 13 * scale, lineHeight: 1.25 };
  const dayNote = { fontSize: 11, lineHeight: 1.25 };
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
        {days.map(({ date, name, occasion, isRestDay, remark, services }) => (
          <View
            key={date}
            style={{
              flexGrow: 1,
              flexDirection: 'row',
              alignItems: 'center',
              paddingHorizontal: 10,
              borderTop: `1 solid ${colours.line}`,
              backgroundColor: isRestDay ? colours.brassWash : colours.card,
            }}
          >
            <View style={{ width: 150, paddingRight: 8 }}>
              <Text style={{ ...display, fontSize: 16 }}>{name}</Text>
              <Text style={{ ...dayNote, color: colours.quiet }}>{format.dayAndMonth(date)}</Text>
              {!!occasion && (
                <Text style={{ ...dayNote, ...oneLine, maxLines: 2 }}>{occasion}</Text>
              )}
              {remark && (
                <Text style={{ ...dayNote, fontWeight: 700, color: colours.brassText }}>
                  {remark}
                </Text>
              )}
              {services.length > MAX_SERVICES_PER_DAY && (
                <Text style={{ fontSize: 8 }}>
                  {text.more(services.length - MAX_SERVICES_PER_DAY)}
                </Text>
              )}
            </View>
            <View style={{ flex: 1, flexDirection: 'row', flexWrap: 'wrap' }}>
              {services.slice(0, MAX_SERVICES_PER_DAY).map((service) => (
                <View
                  key={service.id}
                  style={{
                    width: `${Math.floor(100 / columnCount)}%`,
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
                  <Text style={getNameStyle(serviceName(service, language))}>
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
