import daily from './daily';
import physical from './physical';
import social from './social';
import harm from './harm';

export default {
  id: 'actions',
  label: '움직임',
  pictureId: 'verb_run',
  frequentIds: [
    'core_want',
    'verb_give',
    'verb_eat',
    'verb_go',
    'verb_do',
    'verb_play',
    'verb_look',
    'verb_drink',
    'verb_help',
    'verb_exist',
    'verb_not_exist',
    'core_dont',
  ],
  subcategories: [...daily, ...physical, ...social, ...harm],
};
