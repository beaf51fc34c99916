import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import { createInstance } from 'i18next';
import assign from './ko/assign';
import center from './ko/center';
import common from './ko/common';
import customActivity from './ko/customActivity';
import consent from './ko/consent';
import day from './ko/day';
import dayEditor from './ko/dayEditor';
import device from './ko/device';
import gate from './ko/gate';
import guardian from './ko/guardian';
import media from './ko/media';
import player from './ko/player';
import openEnded from './ko/openEnded';
import print from './ko/print';
import reports from './ko/reports';
import session from './ko/session';
import scenes from './ko/scenes';
import signIn from './ko/signIn';
import talk from './ko/talk';
import teacher from './ko/teacher';
import tiles from './ko/tiles';
import today from './ko/today';

const translation = {
  assign,
  center,
  common,
  customActivity,
  consent,
  day,
  dayEditor,
  device,
  gate,
  guardian,
  media,
  player,
  openEnded,
  print,
  reports,
  session,
  scenes,
  signIn,
  talk,
  teacher,
  tiles,
  today,
};

dayjs.locale('ko');

export const i18n = createInstance();

i18n.init({
  lng: 'ko',
  resources: { ko: { translation } },
  initAsync: false,
  // React Native renders strings as text, and printed pages escape their own input.
  interpolation: { escapeValue: false },
});
