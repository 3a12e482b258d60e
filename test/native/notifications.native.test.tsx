import { randomUUID } from 'node:crypto';
import { DAY } from '@asara/contract/rules/time';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { native } from './support/nativeModules';

const demo = JSON.parse(process.env.DEMO);
const isAndroid = Platform.OS === 'android';

Object.assign(native, {
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: jest.fn() },
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoNotificationPresenter: { dismissNotificationAsync: jest.fn() },
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: jest.fn() },
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
const { notifier } = jest.requireActual('@/device/notifier');
const { scheduleNotificationAsync } = native.ExpoNotificationScheduler;

const noticeOf = ({ id, communityId }) => ({
  id: randomUUID(),
  userId: demo.user.id,
  communityId,
  title: '3 more for Mincha',
  body: 'Can you come?',
  path: `/service/${id}`,
  answerServiceId: id,
});

/** As the native side gives it. */
const responseTo = (notice, actionIdentifier) => ({
  actionIdentifier,
  notification: {
    request: {
      identifier: notice.id,
      content: isAndroid ? { dataString: JSON.stringify({ notice }) } : { data: { notice } },
    },
  },
});

test('a call-out shows at once with its buttons, which open the app only on an iPhone', async () => {
  await notifier.prepare({
    answers: { confirmed: 'Je serai là', onTheWay: 'J’arrive' },
    channels: { callOuts: 'Appels', notices: 'Autres' },
  });
  await notifier.show(noticeOf({ id: 'service' }));

  const [category, buttons] =
    native.ExpoNotificationCategoriesModule.setNotificationCategoryAsync.mock.lastCall;
  const options = { opensAppToForeground: !isAndroid };
  expect(buttons).toEqual([
    { identifier: 'confirmed', buttonTitle: 'Je serai là', options },
    { identifier: 'onTheWay', buttonTitle: 'J’arrive', options },
  ]);
  const [, content, trigger] = scheduleNotificationAsync.mock.lastCall;
  expect(content.categoryIdentifier).toBe(category);
  expect(trigger).toEqual(isAndroid ? { type: 'channel', channelId: 'callOuts' } : null);
});

test('the tap that launched the app is forgotten only once it is stored', async () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } =
    native.ExpoNotificationsEmitter;
  const notice = noticeOf({ id: 'service' });
  getLastNotificationResponse.mockReturnValueOnce(responseTo(notice, 'onTheWay'));
  let markStored;
  const handler = jest.fn(() => new Promise((resolve) => (markStored = resolve)));

  notifier.onTap(handler)();
  expect(handler).toHaveBeenCalledWith({ notice, answer: 'onTheWay', opensApp: !isAndroid });
  expect(clearLastNotificationResponse).not.toHaveBeenCalled();
  markStored();
  await waitFor(() => expect(clearLastNotificationResponse).toHaveBeenCalled());
});

if (isAndroid) {
  describe('the background task of a notification button', () => {
    let api, runTask, service;

    beforeAll(async () => {
      const { phone } = jest.requireActual('@/device/phone');
      const { createRuntime } = jest.requireActual('@/lib/runtime');
      const runtime = createRuntime({ ...phone, apiUrl: demo.url });
      await runtime.ready;
      await runtime.account.enter({ user: demo.user, ...demo.tokens });
      jest.requireActual('@/device/backgroundAnswers').registerBackgroundAnswers(runtime);
      api = runtime.api;
      runTask = jest.requireMock('expo-task-manager').defineTask.mock.lastCall[1];
    });

    beforeEach(async () => {
      const [{ community }] = await api.get('/me/memberships');
      service = await api.post('/services', {
        communityId: community.id,
        type: 'other',
        name: randomUUID(),
        startsAt: new Date(Date.now() + 60 * DAY).toISOString(),
        location: 'Main hall',
      });
    });

    test('sends one answer for a tap that is delivered twice', async () => {
      const data = responseTo(noticeOf(service), 'onTheWay');
      await runTask({ data });
      await runTask({ data });

      expect(await api.get(`/services/${service.id}`)).toMatchObject({
        myState: 'onTheWay',
        revision: service.revision + 1,
      });
    });

    test('shows a notification when the server rejects the answer', async () => {
      await api.post(`/services/${service.id}/cancel`);
      await runTask({ data: responseTo(noticeOf(service), 'confirmed') });

      expect(scheduleNotificationAsync.mock.lastCall[1].body).toContain('was cancelled');
    });
  });
}
