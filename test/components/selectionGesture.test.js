import { waitFor } from '@testing-library/react-native';
import { createSelectionGesture } from '../../src/components/selection/selectionGesture';

const CONTACT = { id: 0, x: 10, y: 20 };

function setUpGesture() {
  const controller = { handleUp: jest.fn(), handleCancel: jest.fn() };
  const [{ handlers }] = createSelectionGesture(controller, {
    isEnabled: true,
    isDwell: false,
  }).toGestureArray();
  return { controller, handlers, stateManager: { fail: jest.fn() } };
}

const createTouchEvent = numberOfTouches => ({
  changedTouches: [CONTACT],
  numberOfTouches,
});

it('reports a lifted contact to the controller', async () => {
  const { controller, handlers, stateManager } = setUpGesture();
  handlers.onTouchesUp(createTouchEvent(0), stateManager);
  await waitFor(() =>
    expect(controller.handleUp).toHaveBeenCalledWith(CONTACT),
  );
});

it('fails when the last contact lifts', () => {
  const { handlers, stateManager } = setUpGesture();
  handlers.onTouchesUp(createTouchEvent(0), stateManager);
  expect(stateManager.fail).toHaveBeenCalledTimes(1);
});

it('continues while another contact rests on the screen', () => {
  const { handlers, stateManager } = setUpGesture();
  handlers.onTouchesUp(createTouchEvent(1), stateManager);
  expect(stateManager.fail).not.toHaveBeenCalled();
});

it('fails when iOS cancels its contacts', () => {
  const { handlers, stateManager } = setUpGesture();
  handlers.onTouchesCancelled(createTouchEvent(1), stateManager);
  expect(stateManager.fail).toHaveBeenCalledTimes(1);
});
