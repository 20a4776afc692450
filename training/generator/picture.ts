import type { Image } from '@napi-rs/canvas';
import { blob, fill, flood, glow, line, mottle, ORIGIN, placed, trace, wander, type Brush } from './brush';
import { BLACK, css, grey, mix, vary, WHITE, type Colour } from './colour';
import { drawPhoto } from './grounds';
import { drawMechanism } from './hardware';

/** Lit forms that overlap and leave dark wedges between them, as fingers, ears and the parts of a gun do. */
function drawRoundedForms(brush: Brush, tone: Colour): void {
  const { ctx, random, reach } = brush;
  const lit = mix(tone, WHITE, random.between(0.25, 0.85));
  random.times(1, 4, () =>
    placed(brush, random.point(reach), random.angle(), () =>
      random.times(3, 9, () =>
        placed(brush, random.point(2), random.normal(0.6), () => {
          const radius = random.scale(0.25, 1.6);
          ctx.scale(random.scale(1, 3), 1);
          glow(brush, { x: 0, y: radius / 4 }, radius * 1.35, css(BLACK, random.unit()), css(BLACK, 0));
          const shading = ctx.createLinearGradient(0, -radius, random.normal(radius / 2), radius);
          shading.addColorStop(random.between(0, 0.5), css(mix(lit, tone, random.between(0, 0.6))));
          shading.addColorStop(1, css(tone, random.unit()));
          trace(brush, blob(random, ORIGIN, radius, 0.07, 0));
          ctx.fillStyle = shading;
          ctx.fill();
        }),
      ),
    ),
  );
}

/** Soft strands that run side by side, as in cloth, hair and fur. */
function drawWeave(brush: Brush): void {
  const { random, reach } = brush;
  const [pitch, strength] = [random.scale(0.2, 0.7), random.scale(0.03, 0.2)];
  random.times(1, 4, () =>
    placed(brush, random.point(reach), random.angle(), () =>
      random.times(6, 24, (strand) => {
        const from = { x: random.normal(0.4) - 3, y: strand * pitch - 3 };
        const path = wander(random, from, random.normal(0.06), random.between(3, 8), 0.1);
        line(brush, path, pitch * random.between(0.3, 0.6), css(WHITE, strength * random.between(0.5, 1)));
      }),
    ),
  );
}

/** A printed photograph or silhouette: soft shapes, folds and details, mostly dark. */
export function drawPicture(brush: Brush, photos: Image[]): void {
  const { ctx, random, reach } = brush;
  const tone = vary(random, grey(random, 25, 120), 5);
  const shade = (): Colour => mix(tone, grey(random, 0, 255), random.scale(0.12, 1));
  flood(brush, css(tone));
  if (random.chance(0.2)) {
    drawPhoto(brush, photos, random.between(0.3, 0.8));
    return;
  }
  const busy = random.chance(0.7);
  random.times(0, busy ? 9 : 2, () => {
    const colour = shade();
    const shape = blob(random, random.point(reach * 1.2), random.scale(1.3, 7), 0.3, 0.015);
    fill(brush, shape, css(colour, random.between(0.4, 1)));
    line(brush, shape, random.scale(0.1, 0.7), css(colour, 0.3));
  });
  random.times(2, busy ? 45 : 8, () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const colour = shade();
      ctx.scale(random.scale(1, 7), 1);
      glow(brush, ORIGIN, random.scale(0.15, 2), css(colour, random.between(0.2, 0.9)), css(colour, 0));
    }),
  );
  random.times(0, busy ? 12 : 2, () => {
    const fold = wander(random, random.point(reach), random.angle(), random.scale(0.6, 8), 0.4);
    line(brush, fold, random.scale(0.04, 0.5), css(shade(), random.between(0.2, 0.8)));
  });
  random.times(0, busy ? 3 : 0, () =>
    placed(brush, random.point(reach), random.angle(), () =>
      drawMechanism(brush, () => mix(tone, grey(random, 0, 255), random.unit())),
    ),
  );
  if (busy && random.chance(0.6)) drawRoundedForms(brush, tone);
  // Glints, and the ribs of knitted cloth.
  random.times(0, busy ? 5 : 1, () =>
    placed(brush, random.point(reach), random.angle(), () => {
      const colour = grey(random, 130, 255);
      ctx.scale(random.scale(1, 2.5), 1);
      const radius = random.scale(0.12, 0.6);
      random.times(1, random.pick([1, 1, 14]), (rib) =>
        glow(brush, { x: 0, y: rib * radius * 2 }, radius, css(colour, 0.8), css(colour, 0)),
      );
    }),
  );
  if (random.chance(0.3)) drawWeave(brush);
  mottle(brush, random.scale(0.1, 1), random.between(0, 0.3), random.scale(1, 8));
}
