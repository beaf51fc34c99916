import { expect, test } from './support';

test('sends a browser that opens the root to the preview, with its parameters', async ({
  device: { page, getButton },
}) => {
  await page.goto(new URL('/?device=teacher', page.url()).href);

  await expect(page).toHaveURL(/\/preview\.html\?device=teacher$/);
  await expect(getButton('시작하기')).toBeVisible();
});
