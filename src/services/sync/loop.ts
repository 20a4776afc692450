const FIRST_BACK_OFF_MS = 2000;
const LONGEST_BACK_OFF_MS = 60_000;
/** Lets a burst of writes go as one push. */
const GATHER_MS = 300;

export interface Loop {
  /** There is new work. A back-off is still waited out. */
  nudge(): void;
  /** Circumstances have changed: run now. */
  wake(): void;
  /** Resolves once a step in flight has ended. */
  stop(): Promise<void>;
}

/** Repeats a step, never two at once. The step returns how long to rest, or null to wait until it is called. */
export function startLoop(step: () => Promise<number | null>, onFailure: (error: unknown) => void): Loop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | null = null;
  let asked: 'nudge' | 'wake' | null = null;
  let failures = 0;
  let stopped = false;

  function runIn(ms: number | null): void {
    clearTimeout(timer);
    if (ms !== null && !stopped) timer = setTimeout(() => (running = run()), ms);
  }

  async function run(): Promise<void> {
    asked = null;
    const rest = await step().then(
      (ms) => {
        failures = 0;
        return asked ? GATHER_MS : ms;
      },
      (error: unknown) => {
        if (!stopped) onFailure(error);
        // The spread keeps devices from returning all at once to a server that has been down.
        return Math.min(FIRST_BACK_OFF_MS * 2 ** failures++, LONGEST_BACK_OFF_MS) * (1 - Math.random() / 4);
      },
    );
    running = null;
    runIn(asked === 'wake' ? 0 : rest);
  }

  runIn(0);
  return {
    nudge() {
      if (asked) return;
      asked = 'nudge';
      if (!running && !failures) runIn(GATHER_MS);
    },
    wake() {
      failures = 0;
      asked = 'wake';
      if (!running) runIn(0);
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
