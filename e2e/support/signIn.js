export async function submitCode(device, code) {
  await device.enterDigits(code);
  await device.getButton('시작하기').tap();
}

/** Makes the sign-in request fail with `status` and `headers`. */
export function answerSignInWith(device, status, headers) {
  return device.page.route('**/auth/code', route =>
    route.fulfill({
      status,
      json: { code: 'error', detail: '' },
      headers: {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': 'Retry-After',
        ...headers,
      },
    }),
  );
}
