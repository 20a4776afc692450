import { z } from 'zod';
import { BULLET_DIAMETER_IN, DISTANCE_YD, MAX_AIMS, MAX_HOLES, SHOTS_FIRED } from '@/constants/limits';
import { baseSchema, countSchema, idSchema, timeSchema } from './base.types';
import { matrixSchema, pointSchema } from './geometry.types';
import { sheetFormatSchema } from './sheet.types';

export const distanceUnitSchema = z.enum(['yd', 'm']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

const shotsFiredSchema = z.int().min(SHOTS_FIRED.min).max(SHOTS_FIRED.max);

/** In pixels of the flattened sheet. */
const shotSchema = pointSchema.extend({
  index: countSchema,
  source: z.enum(['ai', 'user']),
  confidence: z.number().min(0).max(1).nullable(),
  /** Which of the target's aims this shot was fired at. */
  bull: countSchema.default(0),
  bullUncertain: z.boolean().default(false),
  flyer: z.boolean().default(false),
  estimated: z.boolean().default(false),
});
export type Shot = z.infer<typeof shotSchema>;

/** Sizes are null for a single shot. Flyers are included. */
const metricsSchema = z.object({
  esIn: z.number().nullable(),
  groupIn: z.number().nullable(),
  meanRadiusIn: z.number().nullable(),
  windageIn: z.number(),
  elevationIn: z.number(),
  esMoa: z.number().nullable(),
  groupMoa: z.number().nullable(),
});
export type TargetMetrics = z.infer<typeof metricsSchema>;

const bullLoadSchema = z.object({
  ammoId: idSchema.nullable(),
  shotsFired: shotsFiredSchema,
  shotsOffPaper: countSchema,
});
export type BullLoad = z.infer<typeof bullLoadSchema>;

/** What the user marked in Manual calibration, in pixels of the photo. */
const markingsSchema = z.object({
  ends: z.tuple([pointSchema, pointSchema]),
  lengthIn: z.number().positive().nullable(),
  aims: z.array(pointSchema).max(MAX_AIMS),
  /** The clockwise turn, in degrees, that makes the photo level. */
  turnDeg: z.number(),
  corners: z.array(pointSchema).length(4).nullable(),
  /** With the corners, this gives the scale and removes perspective. */
  sheetIn: z.object({ width: z.number().positive(), height: z.number().positive() }).nullable(),
});
export type Markings = z.infer<typeof markingsSchema>;

/** How far an unsaved target has come. */
const progressSchema = z.object({
  /** The installation that will analyse the photo once it is online. */
  waitingOn: z.string().nullable(),
  marks: z.enum(['unsought', 'found', 'unreadable', 'not-found', 'blurred', 'dark', 'steep']),
  setupConfirmed: z.boolean(),
  searched: z.boolean(),
  /** The user has changed the holes, so no search may replace them. */
  corrected: z.boolean(),
  /** One for each aim, on a sheet with several. */
  bulls: z.array(bullLoadSchema).max(MAX_AIMS),
  combine: z.boolean().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const targetSchema = baseSchema.extend({
  kind: z.literal('target'),
  status: z.enum(['draft', 'analyzed']),
  sessionId: idSchema.nullable(),
  firearmId: idSchema.nullable(),
  ammoId: idSchema.nullable(),
  /** Null when unknown; `shotAt` then falls back on `createdAt`. */
  capturedAt: timeSchema.nullable().default(null),

  /** Shared by the bulls of one sheet. Null means the target's own id; see `photoIdOf`. */
  photoId: idSchema.nullable().default(null),
  photoSize: z.object({ width: z.int().positive(), height: z.int().positive() }).nullable().default(null),
  photoLocalUri: z.string().max(500),
  photoRemoteUrl: z.string().max(500).nullable(),

  format: z.union([sheetFormatSchema, z.literal('custom')]),
  /** This and the scale are null on a draft that is not calibrated yet. */
  calibrated: z.enum(['auto', 'manual']).nullable(),
  pxPerInch: z.number().positive().nullable(),
  photoToSheet: matrixSchema.default([1, 0, 0, 0, 1, 0, 0, 0, 1]),
  region: z.array(pointSchema).max(64).nullable().default(null),
  printScale: z
    .object({ value: z.number().positive(), source: z.enum(['edges', 'remembered', 'confirmed']) })
    .nullable()
    .default(null),
  markings: markingsSchema.nullable().default(null),
  poaX: z.number(),
  poaY: z.number(),
  /** Every aim on the sheet. When empty, the only aim is (poaX, poaY). */
  aims: z.array(pointSchema).max(MAX_AIMS).default([]),
  /** Holes of an earlier target on the same sheet, which are left out. */
  earlierHoles: z.array(pointSchema).max(MAX_HOLES).default([]),

  distanceYd: z.number().min(DISTANCE_YD.min).max(DISTANCE_YD.max),
  distanceUnit: distanceUnitSchema.default('yd'),
  bulletDiameterIn: z.number().min(BULLET_DIAMETER_IN.min).max(BULLET_DIAMETER_IN.max),
  shotsFired: shotsFiredSchema,
  shotsOffPaper: countSchema.default(0),
  shots: z.array(shotSchema).max(MAX_HOLES).default([]),
  metrics: metricsSchema.nullable().default(null),
  /** False while a target that was analysed unseen has not been opened. */
  reviewed: z.boolean().default(true),
  progress: progressSchema.nullable().default(null),
});
export type Target = z.infer<typeof targetSchema>;

/** A whole sheet being worked on. Saving turns it into one target for each group. */
export type Worksheet = Target & { progress: Progress; photoId: string };
