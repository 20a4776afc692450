export type GearRoutes = {
  Sessions: undefined;
  /** Without an id it makes a new session. */
  SessionForm: { sessionId?: string };
};
