import { attachParticle } from '../../../domain/grammar';
import { getLexeme } from '../../lexicon';
import { createPairVisual, createPictureVisual } from '../../visuals';
import { defineSituationActivity } from '../kinds';
import { createNounChoices } from '../options';

/**
 * Each row is the answer, the need, and a picture of the situation that does not show the answer.
 * A row may end with its own distractors; otherwise it uses `unrelatedIds`.
 */
function createNeedLevel(description, unrelatedIds, needs) {
  return {
    description,
    listTargets: () => needs,
    createQuestion(
      [answerId, need, pictureId, distractorIds = unrelatedIds],
      { random },
    ) {
      const answer = getLexeme(answerId);
      return {
        key: need,
        text: `${need}. 무엇이 필요할까요?`,
        sample: createPictureVisual(pictureId),
        isSampleContext: true,
        ...createNounChoices(
          answer,
          random.shuffle(distractorIds).map(getLexeme),
        ),
        answerText: `${attachParticle(answer.lemma, '이/가')} 필요해요`,
      };
    },
  };
}

export default defineSituationActivity({
  id: 'daily-object-use',
  area: 'daily',
  title: '무엇이 필요할까요',
  cover: createPairVisual('umbrella', 'rain'),
  guide: {
    goal: '생활 속 상황에 필요한 물건을 골라요.',
    script: [
      '그림을 함께 보며 질문을 끝까지 들어요.',
      '물건 이름은 말하지 말고, 쓰는 시늉만 보여 주세요.',
    ],
    fading:
      '쓰는 시늉을 보여 주다가, 상황만 다시 말하고, 나중에는 기다리기만 해요.',
    followUp:
      '식탁 차리기나 가방 싸기를 하며 “뭐가 필요하지?” 하고 직접 가져오게 해요.',
  },
  levels: [
    createNeedLevel(
      '먹고 마실 때 필요한 물건을 골라요.',
      [
        'socks',
        'ball',
        'pencil',
        'hat',
        'teddy_bear',
        'guitar',
        'bicycle',
        'book',
      ],
      [
        ['spoon', '국을 떠먹어요', 'soup'],
        ['spoon', '아이스크림을 떠먹어요', 'ice_cream'],
        ['chopsticks', '김밥을 집어 먹어요', 'gimbap'],
        ['fork', '과일을 콕 찍어 먹어요', 'strawberry'],
        ['cup', '우유를 따라 마셔요', 'milk'],
        ['straw', '물을 쪽쪽 빨아 마셔요', 'water'],
        ['plate', '빵을 담아요', 'bread'],
        ['bowl', '국을 담아요', 'pot'],
        ['refrigerator', '수박을 차갑게 해요', 'watermelon'],
        ['frying_pan', '달걀을 부쳐요', 'egg'],
      ],
    ),
    createNeedLevel(
      '씻고 몸단장할 때 필요한 물건을 골라요.',
      [
        'pencil',
        'ball',
        'banana',
        'key',
        'guitar',
        'book',
        'balloon',
        'bicycle',
      ],
      [
        ['toothbrush', '이를 닦아요', 'body_tooth'],
        ['toothpaste', '칫솔에 쭉 짜요', 'toothbrush'],
        ['soap', '손에 거품을 내요', 'body_hand'],
        ['towel', '젖은 손을 닦아요', 'step_handwashing_wet'],
        ['shampoo', '머리를 감아요', 'shower'],
        ['comb', '머리를 빗어요', 'person_girl'],
        ['mirror', '내 얼굴을 비춰 봐요', 'person_boy'],
        ['toilet_paper', '응가를 하고 닦아요', 'toilet'],
        ['nail_clipper', '손톱을 깎아요', 'body_hand'],
        ['bathtub', '따뜻한 물에 몸을 담가요', 'water'],
      ],
    ),
    createNeedLevel(
      '학교에서 필요한 물건을 골라요.',
      [
        'spoon',
        'toothbrush',
        'socks',
        'banana',
        'soap',
        'ball',
        'frying_pan',
        'guitar',
      ],
      [
        ['pencil', '공책에 이름을 써요', 'notebook'],
        ['eraser', '틀린 글씨를 지워요', 'notebook'],
        ['scissors', '색종이를 잘라요', 'colored_paper'],
        ['glue', '색종이를 붙여요', 'colored_paper'],
        ['crayon', '그림을 색칠해요', 'framed_picture'],
        ['bag', '책을 넣고 학교에 가요', 'school'],
        ['paintbrush', '물감을 칠해요', 'palette'],
        ['ruler', '줄을 반듯하게 그어요', 'paper'],
        ['pencil_case', '연필을 넣어 둬요', 'pencil'],
        ['chair', '책상 앞에 앉아요', 'desk'],
      ],
    ),
    createNeedLevel(
      '날씨에 맞는 물건을 골라요.',
      [
        'spoon',
        'toothbrush',
        'pencil',
        'key',
        'drum',
        'scissors',
        'dice',
        'comb',
      ],
      [
        ['umbrella', '비가 와요', 'rain'],
        ['boots', '빗물 웅덩이를 걸어요', 'rain'],
        ['gloves', '눈을 만지니 손이 시려요', 'snowman'],
        ['scarf', '찬바람에 목이 추워요', 'wind'],
        ['coat', '눈이 와서 몸이 추워요', 'snow'],
        ['sunglasses', '햇빛에 눈이 부셔요', 'sun'],
        ['hat', '햇볕에 머리가 뜨거워요', 'sun'],
        ['electric_fan', '더워서 바람을 쐬고 싶어요', 'adjective_hot_weather'],
        ['mask', '먼지가 많아서 코와 입을 가려요', 'cloud'],
        ['swimsuit', '더운 날 물놀이를 해요', 'waves'],
      ],
    ),
    createNeedLevel(
      '같은 곳에서 쓰는 물건 가운데 꼭 맞는 것을 골라요.',
      [],
      [
        [
          'spoon',
          '국물을 떠먹어요',
          'soup',
          ['fork', 'chopsticks', 'knife', 'plate'],
        ],
        [
          'cup',
          '우유를 따라 마셔요',
          'milk',
          ['fork', 'chopsticks', 'frying_pan', 'plate'],
        ],
        [
          'frying_pan',
          '달걀을 부쳐요',
          'egg',
          ['cup', 'straw', 'kettle', 'water_bottle'],
        ],
        [
          'toothbrush',
          '이를 닦아요',
          'body_tooth',
          ['comb', 'soap', 'shampoo', 'nail_clipper'],
        ],
        [
          'comb',
          '머리를 빗어요',
          'person_girl',
          ['toothbrush', 'soap', 'toothpaste', 'toilet_paper'],
        ],
        [
          'towel',
          '젖은 손을 닦아요',
          'step_handwashing_wet',
          ['comb', 'toothbrush', 'shampoo', 'mirror'],
        ],
        [
          'eraser',
          '틀린 글씨를 지워요',
          'notebook',
          ['scissors', 'glue', 'ruler', 'crayon'],
        ],
        [
          'scissors',
          '색종이를 잘라요',
          'colored_paper',
          ['glue', 'eraser', 'pencil', 'paintbrush'],
        ],
        [
          'glue',
          '색종이를 붙여요',
          'colored_paper',
          ['scissors', 'eraser', 'ruler', 'pencil'],
        ],
        [
          'gloves',
          '손이 시려요',
          'snowman',
          ['socks', 'hat', 'boots', 'sunglasses'],
        ],
        [
          'boots',
          '빗물 웅덩이를 걸어요',
          'rain',
          ['socks', 'gloves', 'skates', 'scarf'],
        ],
      ],
    ),
  ],
});
