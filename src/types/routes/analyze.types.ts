export type MarkingStep = 'scale' | 'aim' | 'level' | 'edges';

/** A sheet goes by its photo's id. */
interface OfSheet {
  sheetId: string;
}

export type AnalyzeRoutes = {
  Camera: undefined;
  Help: undefined;
  /** Opens a draft where it was left, or a saved target's results. */
  OpenTarget: { targetId: string };
  Setup: OfSheet;
  Calibration: OfSheet & { step?: MarkingStep };
  Bulls: OfSheet;
  Holes: OfSheet;
  /** `bull` picks one group of a sheet with several. */
  Results: OfSheet & { bull?: number };
};

export type SheetStep = 'Setup' | 'Calibration' | 'Bulls' | 'Holes' | 'Results';
