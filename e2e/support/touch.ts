import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/types/geometry.types';

const HOLD_MS = 450;
const STEPS = 6;

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches, as the browser's own input. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[] = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  async function slide(from: Point[], to: Point[], holdMs: number, beforeLifting?: () => Promise<unknown>) {
    await send('touchStart', from);
    // The page's own clock, so that its long-press timer has fired however busy it is.
    if (holdMs) await page.evaluate((ms) => new Promise((done) => setTimeout(done, ms)), holdMs);
    // The moves are sent together, so that a busy machine does not take a drag for a long press.
    await Promise.all(
      Array.from({ length: to.length ? STEPS : 0 }, (_, step) =>
        send(
          'touchMove',
          from.map((point, finger) => between(point, to[finger]!, (step + 1) / STEPS)),
        ),
      ),
    );
    await beforeLifting?.();
    await send('touchEnd');
  }
  return {
    tap: (at: Point) => Promise.all([send('touchStart', [at]), send('touchEnd')]),
    hold: (at: Point) => slide([at], [], HOLD_MS),
    drag: (from: Point, to: Point, beforeLifting?: () => Promise<unknown>) =>
      slide([from], [to], 0, beforeLifting),
    holdAndDrag: (from: Point, to: Point, beforeLifting?: () => Promise<unknown>) =>
      slide([from], [to], HOLD_MS, beforeLifting),
    async pinch(at: Point, fromGap: number, toGap: number) {
      const apart = (gap: number) => [-0.5, 0.5].map((side) => ({ x: at.x + side * gap, y: at.y }));
      await send('touchStart', apart(fromGap));
      for (let step = 1; step <= 2 * STEPS; step++) {
        await send('touchMove', apart(fromGap + ((toGap - fromGap) * step) / (2 * STEPS)));
      }
      await send('touchEnd');
    },
  };
}
