/** Builds a task from `[action, label, spokenText]` rows. Step ids are unique across tasks. */
function createTask({ id, label, coverAction, steps }) {
  return {
    id,
    label,
    pictureId: `step_${id}_${coverAction}`,
    steps: steps.map(([action, stepLabel, spokenText]) => ({
      id: `${id}_${action}`,
      label: stepLabel,
      spokenText,
      pictureId: `step_${id}_${action}`,
    })),
  };
}

export const TASKS = [
  createTask({
    id: 'handwashing',
    label: '손 씻기',
    coverAction: 'rub',
    steps: [
      ['turn_on', '물 틀기', '물을 틀어요.'],
      ['wet', '손 적시기', '손에 물을 묻혀요.'],
      ['soap', '비누칠하기', '손에 비누를 묻혀요.'],
      ['rub', '문지르기', '두 손을 싹싹 문질러요.'],
      ['rinse', '헹구기', '물로 거품을 헹궈요.'],
      ['dry', '손 닦기', '수건으로 손을 닦아요.'],
    ],
  }),
  createTask({
    id: 'toileting',
    label: '화장실 가기',
    coverAction: 'sit',
    steps: [
      ['enter', '들어가기', '화장실에 들어가요.'],
      ['pants_down', '바지 내리기', '바지와 속옷을 내려요.'],
      ['sit', '변기에 앉기', '변기에 앉아서 볼일을 봐요.'],
      ['wipe', '휴지로 닦기', '휴지로 깨끗이 닦아요.'],
      ['pants_up', '바지 올리기', '속옷과 바지를 올려요.'],
      ['flush', '물 내리기', '변기 물을 내려요.'],
      ['wash', '손 씻기', '비누로 손을 씻어요.'],
    ],
  }),
  createTask({
    id: 'dressing',
    label: '옷 입기',
    coverAction: 'shirt',
    steps: [
      ['undershirt', '속옷 입기', '속옷을 입어요.'],
      ['shirt', '윗옷 입기', '윗옷에 머리와 팔을 넣어요.'],
      ['pants', '바지 입기', '바지에 다리를 넣고 올려요.'],
      ['socks', '양말 신기', '양말을 신어요.'],
      ['jacket', '겉옷 입기', '겉옷을 입어요.'],
      ['shoes', '신발 신기', '신발을 신어요.'],
    ],
  }),
  createTask({
    id: 'toothbrushing',
    label: '이 닦기',
    coverAction: 'brush',
    steps: [
      ['take', '칫솔 꺼내기', '칫솔을 꺼내요.'],
      ['paste', '치약 짜기', '칫솔에 치약을 조금 짜요.'],
      ['brush', '이 닦기', '치카치카 이를 닦아요.'],
      ['rinse', '입 헹구기', '물로 오글오글 입을 헹궈요.'],
      ['spit', '물 뱉기', '물을 퉤 뱉어요.'],
      ['wipe', '입 닦기', '수건으로 입을 닦아요.'],
    ],
  }),
];
