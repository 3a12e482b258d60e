import { palettes } from '@asara/contract/palette';
import { boxDays } from '@asara/contract/rules/streak';
import { markSvg } from '@asara/contract/rules/widget';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, Platform } from 'react-native';
import { registerWidget } from '@/device/widget/registerWidget';
import { widget } from '@/device/widget/widget';
import { i18n } from '@/lib/i18n';
import { emptyWidget, widgetContent } from '@/lib/widget/widgetContent';
import { native } from './support/nativeModules';

const box = boxDays(['2027-01-10', '2027-01-11', '2027-01-12'], (date) => date === '2027-01-16');
const content = widgetContent(box, '2027-01-12', i18n.t, 'en');

function iosTests() {
  test('the content goes to the App Group as one string, and the widget reloads', async () => {
    await widget.show(content);
    expect(native.ExtensionStorage.setString.mock.calls).toEqual([
      ['widget', JSON.stringify(content), 'group.org.asara.app'],
    ]);
    expect(native.ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
  });
}

function androidTests() {
  const { getWidgetInfo, drawWidgetById } = native.AndroidWidget;
  const placed = { widgetName: 'Box', widgetId: 7, width: 160, height: 180 };
  const EMPTY = ['Charity box', 'Open Asara to set a coin aside.'];

  const drawn = () => drawWidgetById.mock.lastCall[0];
  const nodes = (tree) => [tree.props, ...tree.children.flatMap(nodes)];
  const every = (prop) => nodes(drawn().light).flatMap((props) => props[prop] ?? []);
  const setClock = (local) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(local));

  function runTask(widgetAction, size = {}) {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    registerWidget({ ready: Promise.resolve() });
    return register.mock.lastCall[1]()({ ...placed, ...size, widgetAction });
  }

  beforeEach(async () => {
    await AsyncStorage.clear();
    jest.clearAllMocks();
    getWidgetInfo.mockResolvedValue([placed]);
    setClock('2027-01-12T23:59');
  });

  test('it draws the streak and the week, light and dark, and a tap opens the Box', async () => {
    await widget.show(content);

    expect(every('text')).toEqual(['Charity box', '3', 'days in a row', ...'SMTWTFS']);
    expect(every('svgString')).toEqual(
      ['coin', 'coin', 'coin', 'ahead', 'ahead', 'ahead', 'rest'].map((mark) =>
        markSvg(mark, palettes.light),
      ),
    );
    for (const scheme of ['light', 'dark']) {
      expect(drawn()[scheme].props).toMatchObject({
        backgroundColor: palettes[scheme].card,
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'asara://box' },
        accessibilityLabel: "Charity box: 3 days in a row. Today's coin is set aside.",
      });
    }
  });

  test('with the app closed, each midnight draws its own day and sets the next alarm', async () => {
    await widget.show(content);

    setClock('2027-01-13T00:00');
    await runTask('WIDGET_UPDATE');
    expect(every('text')[1]).toBe('3');
    expect(every('svgString')[3]).toBe(markSvg('open', palettes.light));

    setClock('2027-01-14T00:00');
    await runTask('WIDGET_UPDATE');
    expect(every('text')[1]).toBe('0');
    expect(native.MidnightAlarm.redrawAtMidnight.mock.calls).toEqual([['Box'], ['Box'], ['Box']]);
  });

  test('at its smallest, the week fits and the title gives way', async () => {
    await widget.show(content);
    await runTask('WIDGET_RESIZED', { width: 130, height: 110 });

    const marks = nodes(drawn().light).filter((props) => props.svgString);
    expect(marks.map(({ width }) => width)).toEqual(Array(7).fill(12));
    expect(every('text')[0]).toBe('3');
  });

  test('it shows only the invitation before the first launch and after sign-out', async () => {
    await runTask('WIDGET_ADDED');
    expect(every('text')).toEqual(EMPTY);

    await widget.show(content);
    await widget.show(emptyWidget(i18n.t));
    expect(every('text')).toEqual(EMPTY);
    await runTask('WIDGET_UPDATE');
    expect(every('text')).toEqual(EMPTY);
  });

  test('with no widget on the home screen, nothing is drawn and no alarm is set', async () => {
    getWidgetInfo.mockResolvedValue([]);
    await widget.show(content);
    await runTask('WIDGET_DELETED');

    expect(drawWidgetById).not.toHaveBeenCalled();
    expect(native.MidnightAlarm.redrawAtMidnight).not.toHaveBeenCalled();
  });
}

describe('the widget', Platform.select({ ios: iosTests, android: androidTests }));
