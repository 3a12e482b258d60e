// The widget library calls these as plain functions, where the React Compiler's hooks would throw.
'use no memo';

import type { Palette } from '@asara/contract/palette';
import {
  markSvg,
  widgetDayOn,
  type WidgetContent,
  type WidgetDay,
} from '@asara/contract/rules/widget';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { fonts } from '@/constants/theme';

const PADDING = 14;
const MARK_GAP = 3;
const LARGEST_MARK = 28;
/** Under this height, in dp, the title gives way and the number shrinks. */
const ROOMY = 160;

interface WordsProps extends Omit<TextWidgetStyle, 'color'> {
  text: string;
  ink: string;
}

/** The widget cannot grow, so its text does not either. */
const Words = ({ text, ink, ...style }: WordsProps) => (
  <TextWidget text={text} allowFontScaling={false} style={{ ...style, color: ink as HexColor }} />
);

interface WeekProps extends Pick<WidgetDay, 'week'> {
  palette: Palette;
  width: number;
}

const Week = ({ week, palette, width }: WeekProps) => {
  const size = Math.min(LARGEST_MARK, Math.floor((width + MARK_GAP) / week.length) - MARK_GAP);
  return (
    <FlexWidget
      style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}
    >
      {week.map(({ letter, mark, isToday }, weekday) => (
        <FlexWidget key={weekday} style={{ alignItems: 'center' }}>
          <SvgWidget svg={markSvg(mark, palette)} style={{ width: size, height: size }} />
          <Words
            text={letter}
            ink={isToday ? palette.text : palette.quiet}
            fontSize={11}
            fontWeight={isToday ? '700' : '400'}
            marginTop={2}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
};

interface BoxWidgetProps {
  content: WidgetContent;
  date: string;
  palette: Palette;
  width: number;
  height: number;
}

export const BoxWidget = ({ content, date, palette, width, height }: BoxWidgetProps) => {
  const day = widgetDayOn(content, date);
  const isRoomy = height >= ROOMY;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'asara://box' }}
      accessibilityLabel={day?.spoken ?? content.invitation}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 22,
        backgroundColor: palette.card as HexColor,
      }}
    >
      {(isRoomy || !day) && (
        <Words text={content.title} ink={palette.brassText} fontSize={13} fontWeight="600" />
      )}
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        {day && (
          <Words
            text={String(day.streak)}
            ink={palette.text}
            fontFamily={fonts.light}
            fontSize={isRoomy ? 40 : 24}
          />
        )}
        <Words text={day?.caption ?? content.invitation} ink={palette.quiet} fontSize={14} />
      </FlexWidget>
      {day && <Week week={day.week} palette={palette} width={width - 2 * PADDING} />}
    </FlexWidget>
  );
};
