/** From a screen with the navigation bar, opens a tab of the talk section. */
export async function openTalkTab(device, tabLabel) {
  await device.selectTarget('말하기');
  await device.selectTarget(tabLabel);
}

/** In the Sentence Builder, builds "저는 사과를 먹고 싶어요." */
export async function buildAppleSentence(device) {
  for (const label of ['나', '음식', '사과', '움직임', '먹어요', '싶어요']) {
    await device.selectTarget(label);
  }
}
