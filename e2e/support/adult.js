import { expect } from '@playwright/test';

export const getGateProblem = device => device.page.getByText(/^\d \+ \d =$/);

/** Answers the gate's problem with its sum plus `offset`. */
export async function answerGate(device, offset = 0) {
  const [left, right] = (await getGateProblem(device).textContent()).match(
    /\d/g,
  );
  await device.enterDigits(Number(left) + Number(right) + offset);
  await device.getButton('확인').tap();
}

/** From a child screen with the navigation bar, opens Guardian Settings or Teacher Home. */
export async function openAdultArea(device) {
  await device.selectTarget(/^어른/);
  await answerGate(device);
  await expect(getGateProblem(device)).toBeHidden();
}
