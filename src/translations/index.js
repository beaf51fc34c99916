import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import { createInstance } from 'i18next';
import center from './ko/center';
import common from './ko/common';
import day from './ko/day';
import device from './ko/device';
import gate from './ko/gate';
import guardian from './ko/guardian';
import media from './ko/media';
import player from './ko/player';
import openEnded from './ko/openEnded';
import print from './ko/print';
import signIn from './ko/signIn';
import talk from './ko/talk';
import today from './ko/today';

const translation = {
  center,
  common,
  day,
  device,
  gate,
  guardian,
  media,
  player,
  openEnded,
  print,
  signIn,
  talk,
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
