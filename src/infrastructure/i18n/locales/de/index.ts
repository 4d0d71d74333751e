import '@formatjs/intl-pluralrules/locale-data/de.js';

import { de } from 'date-fns/locale/de';

import { createDateLocale } from '@/infrastructure/dates/date-locale';

import admin from './admin.json';
import archive from './archive.json';
import attachments from './attachments.json';
import auditLog from './audit-log.json';
import auth from './auth.json';
import calendar from './calendar.json';
import calls from './calls.json';
import chats from './chats.json';
import common from './common.json';
import conferences from './conferences.json';
import contacts from './contacts.json';
import conversation from './conversation.json';
import errors from './errors.json';
import fileSize from './file-size.json';
import groups from './groups.json';
import location from './location.json';
import meetings from './meetings.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import permissionPrompts from './permission-prompts.json';
import permissions from './permissions.json';
import plugins from './plugins.json';
import services from './services.json';
import settings from './settings.json';
import telephony from './telephony.json';
import ui from './ui.json';
import voice from './voice.json';

export const dateLocale = createDateLocale(de, {
  short: 'dd.MM.y',
  medium: 'd. MMM y',
  long: 'd. MMMM y',
  full: 'EEEE, d. MMMM y',
  monthYear: 'MMMM y',
  dayMonth: 'd. MMM',
  weekdayDayMonth: 'EEE, d. MMMM',
  weekday: 'EEE',
});

export const translation = {
  admin,
  archive,
  attachments,
  auditLog,
  auth,
  calendar,
  calls,
  chats,
  common,
  conferences,
  contacts,
  conversation,
  errors,
  fileSize,
  groups,
  location,
  meetings,
  navigation,
  notifications,
  permissionPrompts,
  permissions,
  plugins,
  services,
  settings,
  telephony,
  ui,
  voice,
};
