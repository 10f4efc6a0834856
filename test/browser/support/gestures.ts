import type { Locator, Page } from '@playwright/test';

export const POINTERS = ['mouse', 'touch'] as const;
type Pointer = (typeof POINTERS)[number];

const STEPS = 12;

const mouseOn = async ({ mouse }: Page) => ({
  down: async ({ x, y }) => {
    await mouse.move(x, y);
    await mouse.down();
  },
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
});

/** Playwright's own touchscreen can only tap. */
const fingerOn = async (page: Page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (point) => send('touchStart', [point]),
    move: (point) => send('touchMove', [point]),
    up: () => send('touchEnd', []),
  };
};

interface Stroke {
  right?: number;
  down?: number;
  /** Runs at the end of the stroke, before letting go. */
  whileHeld?: () => Promise<unknown>;
}

/** Presses the middle of `target`, moves frame by frame, and lets go. */
export const drag = async (
  target: Locator,
  pointer: Pointer,
  { right = 0, down = 0, whileHeld }: Stroke,
) => {
  const page = target.page();
  const nextFrame = () =>
    page.evaluate(() => new Promise(requestAnimationFrame));
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const along = (share) => ({
    x: x + width / 2 + right * share,
    y: y + height / 2 + down * share,
  });

  const hand = await (pointer === 'mouse' ? mouseOn : fingerOn)(page);
  await hand.down(along(0));
  for (let step = 1; step <= STEPS; step++) {
    await nextFrame();
    await hand.move(along(step / STEPS));
  }
  await nextFrame();
  await whileHeld?.();
  await hand.up();
};
