export type AnalyzeRoutes = {
  Camera: undefined;
  /** Opens a draft where it was left, or a saved target's results. */
  OpenTarget: { targetId: string };
};
