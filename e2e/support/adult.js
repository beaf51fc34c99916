import { expect } from '@playwright/test';

export const getGateProblem = device => device.page.getByText(/^\d \+ \d =$/);

/** Types the sum of the gate's problem plus `offset`. */
export async function enterGateAnswer(device, offset = 0) {
  const [left, right] = (await getGateProblem(device).textContent()).match(
    /\d/g,
  );
  await device.enterDigits(Number(left) + Number(right) + offset);
}

export async function answerGate(device, offset) {
  await enterGateAnswer(device, offset);
  await device.getButton('확인').tap();
}

/** From a child screen with the navigation bar, opens Guardian Settings or Teacher Home. */
export async function openAdultArea(device) {
  await device.selectTarget(/^어른/);
  await answerGate(device);
  await expect(getGateProblem(device)).toBeHidden();
}
