import { act } from '@testing-library/react-native';
import { setConsent } from '../../src/state/settings';
import {
  pickPhoto,
  renderGuardianTool,
  typeText,
} from '../support/mediaScreens';
import { findText, pressControl } from '../support/renderApp';
import { launchSignedInApp } from '../support/testApp';

it('asks for a new picture when a withdrawal deletes the photo of a draft', async () => {
  const { device, services, server, student } =
    await renderGuardianTool('일과 꾸미기');
  await pressControl('일과 추가');
  await pickPhoto(device);
  await typeText('이름', '산책');

  const otherApp = await launchSignedInApp(server, student);
  await act(async () => {
    await otherApp.dispatch(setConsent(student.id, false));
    await otherApp.sync();
    await services.sync.syncNow();
  });
  await pressControl('저장');

  expect(await findText('아이가 알아볼 그림을 골라 주세요.')).toBeOnTheScreen();
});
