import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_AIMS } from '@/constants/limits';
import { markingScene } from '@/core/drawing/markingScene';
import { photoSizeOf } from '@/core/drawing/sheetScenes';
import { distance, nearestIndex } from '@/core/geometry/points';
import { invert, project } from '@/core/geometry/transform';
import { withCalibration } from '@/core/worksheet/calibration';
import { calibrationFrom, markingsOf } from '@/core/worksheet/markings';
import { feel } from '@/services/feedback/haptics';
import { changeSheet } from '@/stores/sheets/openSheets';
import type { Point } from '@/types/geometry.types';
import type { Scene } from '@/types/scene.types';
import type { ScreenProps } from '@/types/navigation.types';
import type { MarkingStep } from '@/types/routes/analyze.types';
import type { Markings, Worksheet } from '@/types/target.types';
import type { Grip } from './useCanvasGestures';
import { useSheetSteps } from './useSheetSteps';

/** In points on screen. */
const REACH = 36;
const POINTS_OF = { scale: 'ends', aim: 'aims', edges: 'corners', level: null } as const;

export interface MarkingControls {
  markings: Markings;
  mark: (change: Partial<Markings>) => void;
  step: MarkingStep;
  setStep: (step: MarkingStep) => void;
  severalAims: boolean;
  setSeveralAims: (several: boolean) => void;
  /** What stopped the last attempt to go on. */
  problem: string | null;
  /** Moves on to what is still missing, or finishes. */
  next: () => void;
  scene: Scene;
  onTap: (at: Point, zoom: number) => void;
  gripAt: (at: Point, zoom: number) => Grip | null;
}

export function useMarkings(sheet: Worksheet): MarkingControls {
  const { photoId } = sheet;
  const { goTo } = useSheetSteps(photoId);
  const photoSize = photoSizeOf(sheet);
  const [markings, setMarkings] = useState(() => markingsOf(sheet, photoSize));
  // In the route, so that Holes can lead straight to a step.
  const { step = 'scale' } = useRoute<ScreenProps<'Calibration'>['route']>().params;
  const navigation = useNavigation<ScreenProps<'Calibration'>['navigation']>();
  const setStep = (to: MarkingStep): void => navigation.setParams({ step: to });
  const [severalAims, setSeveralAims] = useState(markings.aims.length > 1);
  const [problem, setProblem] = useState<string | null>(null);
  const scene = markingScene(markings, step, photoSize);
  const onPhoto = (at: Point): Point => project(invert(scene.photoToScene), at);

  function mark(change: Partial<Markings>): void {
    const changed = { ...markings, ...change };
    setMarkings(changed);
    setProblem(null);
    // A draft keeps each step. A saved target changes only once the user goes on.
    if (sheet.status === 'draft') changeSheet(photoId, (now) => ({ ...now, markings: changed }));
  }

  function pointNear(points: readonly Point[], at: Point, zoom: number): number | null {
    const index = nearestIndex(points, onPhoto(at));
    const point = points[index];
    return point && distance(point, onPhoto(at)) * zoom <= REACH ? index : null;
  }

  return {
    markings,
    mark,
    step,
    setStep(to) {
      setStep(to);
      setProblem(null);
    },
    severalAims,
    setSeveralAims(several) {
      setSeveralAims(several);
      if (!several) mark({ aims: markings.aims.slice(0, 1) });
    },
    problem,
    scene,
    next() {
      const calibration = calibrationFrom(markings);
      if ('problem' in calibration) {
        // Coming to the aim for the first time is the next step, not a mistake.
        setProblem(calibration.step === 'aim' && step !== 'aim' ? null : calibration.problem);
        setStep(calibration.step);
        return;
      }
      changeSheet(photoId, (now) => withCalibration({ ...now, markings }, calibration));
      goTo('Holes');
    },
    onTap(at, zoom) {
      if (step !== 'aim') return;
      const tapped = severalAims ? pointNear(markings.aims, at, zoom) : null;
      const others = severalAims ? markings.aims.filter((_, index) => index !== tapped) : [];
      feel(tapped === null ? 'add' : 'remove');
      mark({ aims: tapped === null ? [...others, onPhoto(at)].slice(0, MAX_AIMS) : others });
    },
    gripAt(at, zoom) {
      const key = POINTS_OF[step];
      const points = (key && markings[key]) ?? [];
      const index = pointNear(points, at, zoom);
      const point = points[index ?? -1];
      if (!key || !point) return null;
      const movedTo = (to: Point): Partial<Markings> => ({
        [key]: points.map((other) => (other === point ? onPhoto(to) : other)),
      });
      return {
        at: project(scene.photoToScene, point),
        onMove: (to) => setMarkings({ ...markings, ...movedTo(to) }),
        onDrop: (to) => mark(movedTo(to)),
      };
    },
  };
}
