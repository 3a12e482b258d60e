import { withErrors } from '../withErrors';
import account from './account.json';
import admin from './admin.json';
import box from './box.json';
import calendar from './calendar.json';
import common from './common.json';
import giving from './giving.json';
import lock from './lock.json';
import manage from './manage.json';
import minyan from './minyan.json';
import notices from './notices.json';
import privacy from './privacy.json';
import schedule from './schedule.json';
import settings from './settings.json';
import widget from './widget.json';

export const en = withErrors({
  account,
  admin,
  box,
  calendar,
  common,
  giving,
  lock,
  manage,
  minyan,
  notices,
  privacy,
  schedule,
  settings,
  widget,
});
