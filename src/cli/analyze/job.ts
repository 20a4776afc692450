import { z } from 'zod';
import { BULLET_DIAMETER_IN, DISTANCE_YD, MAX_HOLES, SHOTS_FIRED } from '@/constants/limits';
import { sheetFormatSchema } from '@/types/sheet.types';

const within = ({ min, max }: { min: number; max: number }, unit: string): z.ZodNumber => {
  const range = `must be ${min}–${max}${unit}`;
  return z
    .number({ error: ({ input }) => (input === undefined ? 'is missing' : 'must be a number') })
    .min(min, range)
    .max(max, range);
};

const FARTHEST_PX = 1e7;
const coordinate = z.number().min(-FARTHEST_PX).max(FARTHEST_PX);
const pixel = z.tuple([coordinate, coordinate], 'must be [x, y]').transform(([x, y]) => ({ x, y }));

const jobSchema = z
  .object(
    {
      photo: z.string().min(1).nullish(),
      bulletDiameterIn: within(BULLET_DIAMETER_IN, ' in'),
      distanceYd: within(DISTANCE_YD, ' yd'),
      shotsFired: within(SHOTS_FIRED, '').int('must be a whole number').nullish(),
      pxPerInch: z.number().positive('must be above 0').nullish(),
      aim: pixel.nullish(),
      region: z.array(pixel).min(3, 'needs at least 3 corners').max(1000).nullish(),
      holes: z.array(pixel).max(MAX_HOLES, `holds at most ${MAX_HOLES}`).nullish(),
      format: sheetFormatSchema.nullish(),
      printScale: within({ min: 0.5, max: 1.5 }, '').nullish(),
    },
    'A job must be a JSON object',
  )
  .refine((job) => !job.pxPerInch === !job.aim, 'Give pxPerInch and aim together, or neither')
  .refine((job) => job.photo ?? (job.holes && job.aim), 'Give a photo, or else holes with pxPerInch and aim');

export type Job = z.infer<typeof jobSchema>;

export function parseJob(value: unknown): Job {
  const { data, error } = jobSchema.safeParse(value);
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`.trim()).join('; '),
    );
  return data;
}
