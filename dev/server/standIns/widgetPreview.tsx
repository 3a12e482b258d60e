import { wallClockIn } from '@asara/backend/communities/zones';
import { palettes, type Palette } from '@asara/contract/palette';
import { shiftDate } from '@asara/contract/rules/time';
import { markSvg, widgetDayOn, type WidgetContent } from '@asara/contract/rules/widget';
import type { Bus } from '../bus';
import { BusButton } from '../panel/BusButton';
import type { PanelTool } from '../panel/tool';

const DAYS = ['Today', 'Tomorrow', 'In 2 days'];

interface FaceProps {
  content: WidgetContent;
  date: string;
  palette: Palette;
}

const Face = ({ content, date, palette }: FaceProps) => {
  const day = widgetDayOn(content, date);
  return (
    <div
      role="img"
      aria-label={day?.spoken ?? content.invitation}
      style={{ ...face, background: palette.card, color: palette.quiet }}
    >
      <b style={{ color: palette.brassText, fontSize: 13 }}>{content.title}</b>
      <div style={{ margin: 'auto 0' }}>
        {day && <div style={{ ...numeral, color: palette.text }}>{day.streak}</div>}
        {day?.caption ?? content.invitation}
      </div>
      <div style={{ display: 'flex', justifyContent: 'space-between', fontSize: 11 }}>
        {day?.week.map(({ letter, mark, isToday }, weekday) => (
          <div key={weekday} style={{ display: 'grid', justifyItems: 'center', gap: 2 }}>
            <img
              alt={mark}
              width={17}
              src={`data:image/svg+xml,${encodeURIComponent(markSvg(mark, palette))}`}
            />
            {isToday ? <b style={{ color: palette.text }}>{letter}</b> : letter}
          </div>
        ))}
      </div>
    </div>
  );
};

/** Draws what the app stored for the widget, as the home screen would. */
export function createWidgetPreview(bus: Bus) {
  const tool: PanelTool = {
    title: 'Widget',
    render({ clock }) {
      const stored = bus.latest('widget') as
        { content: WidgetContent; timezone: string } | undefined;
      if (!stored) return <small>The widget appears once the app is open in a browser.</small>;
      const ahead = Number((bus.latest('widgetDay') as { ahead: string } | undefined)?.ahead ?? 0);
      const date = shiftDate(wallClockIn(stored.timezone, clock.now()).date, ahead);
      return (
        <>
          <div className="buttons" style={{ gap: 12 }}>
            <Face content={stored.content} date={date} palette={palettes.light} />
            <Face content={stored.content} date={date} palette={palettes.dark} />
          </div>
          <div className="buttons">
            {DAYS.map((label, days) => (
              <BusButton
                key={label}
                topic="widgetDay"
                payload={{ ahead: String(days) }}
                pressed={days === ahead}
              >
                {label}
              </BusButton>
            ))}
            <BusButton topic="openLink" payload={{ path: '/box' }}>
              Tap the widget
            </BusButton>
          </div>
        </>
      );
    },
  };
  return { tool };
}

const face = {
  display: 'flex',
  flexDirection: 'column',
  width: 138,
  height: 138,
  padding: 14,
  borderRadius: 22,
  boxShadow: '0 0 0 1px #8884',
} as const;
const numeral = { fontSize: 42, fontWeight: 300, lineHeight: 1 };
