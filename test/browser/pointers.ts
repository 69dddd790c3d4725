export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function pointer(page, { press, move, release }) {
  let at;
  const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));
  return {
    move,
    up: release,
    down: (point) => press((at = point)),
    async glide(to, frames = 12) {
      for (let frame = 1; frame <= frames; frame++) {
        const share = frame / frames;
        await move({ x: at.x + (to.x - at.x) * share, y: at.y + (to.y - at.y) * share });
        await nextFrame();
      }
      at = to;
    },
  };
}

export const mouse = (page) =>
  pointer(page, {
    press: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: ({ x, y }) => page.mouse.move(x, y),
    release: () => page.mouse.up(),
  });

export async function finger(page) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return pointer(page, {
    press: (point) => send('touchStart', point),
    move: (point) => send('touchMove', point),
    release: () => send('touchEnd'),
  });
}
