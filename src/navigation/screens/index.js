import auth from './auth';
import center from './center';
import day from './day';
import dayEditor from './dayEditor';
import guardian from './guardian';
import home from './home';
import media from './media';
import player from './player';
import print from './print';
import scenes from './scenes';
import reports from './reports';
import talk from './talk';
import teacher from './teacher';

export const CHILD_SCREENS = {
  ...home,
  ...player,
  ...talk,
  ...scenes,
  ...day,
};

/** Screens for an adult that need no gate. */
export const ENTRY_SCREENS = {
  ...auth,
};

/** Screens behind the adult gate. */
export const ADULT_SCREENS = {
  ...center,
  ...guardian,
  ...dayEditor,
  ...media,
  ...teacher,
  ...print,
  ...reports,
};
