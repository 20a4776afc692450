export type AnalyzeRoutes = {
  Camera: undefined;
  Help: undefined;
  /** Opens a draft where it was left, or a saved target's results. */
  OpenTarget: { targetId: string };
};
