import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import { createInstance } from 'i18next';
import common from './ko/common';
import player from './ko/player';
import signIn from './ko/signIn';
import today from './ko/today';

const translation = {
  common,
  player,
  signIn,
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
