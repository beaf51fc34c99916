import feelings from './feelings';
import senses from './senses';
import qualities from './qualities';

export default {
  id: 'descriptions',
  label: '느낌',
  pictureId: 'feeling_happy',
  frequentIds: [
    'adjective_good',
    'adjective_disliked',
    'adjective_painful',
    'adjective_hungry',
    'adjective_tasty',
    'adjective_fun',
    'feeling_scared',
    'adjective_tired',
    'adjective_okay',
    'adjective_loud',
    'adjective_hot_weather',
    'adjective_cold_weather',
  ],
  subcategories: [...feelings, ...senses, ...qualities],
};
