import { act, screen, within } from '@testing-library/react-native';
import {
  findText,
  openAdultArea,
  pressControl,
  selectTarget,
} from '../support/renderApp';
import { renderDayTab } from '../support/renderDay';

const getButton = name => screen.getByRole('button', { name });

describe('Schedule', () => {
  it('says what comes now when a step is checked', async () => {
    const { device } = await renderDayTab('일과표');
    await selectTarget('일어나기 했어요');
    expect(device.speech.spokenTexts.at(-1)).toBe(
      '일어나기 끝! 지금은 아침 먹기.',
    );
  });

  it('plays no sound for a check under quiet celebration', async () => {
    const { device } = await renderDayTab('일과표', {
      settings: { quietCelebration: true },
    });
    await selectTarget('일어나기 했어요');
    expect(device.sound.playedSources).toEqual([]);
  });

  it('undoes a check', async () => {
    await renderDayTab('일과표');
    await selectTarget('일어나기 했어요');
    await selectTarget('일어나기 체크 지우기');
    expect(getButton('지금, 일어나기')).toBeOnTheScreen();
  });

  it('undoes checks in reverse order on the full-screen Now/Next', async () => {
    await renderDayTab('일과표');
    await selectTarget('지금, 일어나기');
    await selectTarget('했어요');
    await selectTarget('했어요');
    await selectTarget('되돌리기');
    expect(getButton('지금, 아침 먹기')).toBeOnTheScreen();
  });
});

it('renders a running timer', async () => {
  await renderDayTab('타이머');
  await selectTarget('놀기 10분');
  expect(getButton('잠깐 멈추기')).toBeOnTheScreen();
});

it('shows a running timer on the navigation bar', async () => {
  await renderDayTab('타이머');
  await selectTarget('놀기 10분');
  await selectTarget('말하기');
  expect(within(getButton('일과')).getByRole('timer')).toHaveTextContent(
    /^\d+:\d\d$/,
  );
});

describe('Task steps', () => {
  it('speaks each step when it is shown', async () => {
    const { device } = await renderDayTab('순서');
    await selectTarget('손 씻기');
    await selectTarget('했어요');
    await selectTarget('앞 단계');
    expect(device.speech.spokenTexts.slice(-3)).toEqual([
      '손 씻기. 물을 틀어요.',
      '손에 물을 묻혀요.',
      '물을 틀어요.',
    ]);
  });

  it('ends with the all-done card', async () => {
    await renderDayTab('순서');
    await selectTarget('옷 입기');
    for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
      await selectTarget('했어요');
    }
    expect(await findText('다 했어요!')).toBeOnTheScreen();
  });
});

describe('Sensory breaks', () => {
  it("stops a scene's sound when the child leaves", async () => {
    const { services } = await renderDayTab('쉬기');
    await selectTarget('빗소리');
    expect(services.sound.getState().isLooping).toBe(true);
    await selectTarget('돌아가기');
    expect(services.sound.getState().isPlaying).toBe(false);
  });

  it('renders a guided break', async () => {
    await renderDayTab('쉬기');
    await selectTarget('꼭 쥐기');
    expect(await findText('손을 꼭 쥐었다 펴요.')).toBeOnTheScreen();
  });
});

describe('Day Editor', () => {
  async function renderEditor(...controlNames) {
    const { device } = await renderDayTab('일과표');
    // A background sync would update the adult screens outside `act`.
    await act(async () => device.network.setConnected(false));
    await openAdultArea();
    for (const name of ['일과 꾸미기', ...controlNames]) {
      await pressControl(name);
    }
  }

  it('restores a removed item', async () => {
    await renderEditor('일어나기 빼기', '일어나기 다시 넣기');
    expect(getButton('일어나기 고치기')).toBeOnTheScreen();
  });

  it('refuses an item with no label', async () => {
    await renderEditor('순서', '손 씻기 고치기', '단계 추가', '저장');
    expect(await findText('이름을 적어 주세요.')).toBeOnTheScreen();
  });

  it('replaces one half of a saved Now/Next pair', async () => {
    await renderEditor('지금·다음', '놀기', '간식', '공부하기');
    expect(getButton('지금, 공부하기')).toBeOnTheScreen();
    expect(getButton('다음, 간식')).toBeOnTheScreen();
  });

  it('renders the print preview', async () => {
    await renderEditor('인쇄');
    expect(getButton('인쇄하기')).toBeOnTheScreen();
  });
});
