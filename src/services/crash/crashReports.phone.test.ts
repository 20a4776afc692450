const mockNative = { linked: true, connected: true, reports: [] as Error[] };

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...actual,
    get: (name) => (name === 'NativeRNFBTurboCrashlytics' ? mockNative.linked || null : actual.get(name)),
  };
});
jest.mock('@react-native-community/netinfo', () => ({
  fetch: async () => ({ isConnected: mockNative.connected }),
}));
// As the library does, this wraps the global handler when it is first asked for.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics() {
    const { ErrorUtils } = globalThis;
    const next = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) => {
      mockNative.reports.push(error);
      next(error, fatal);
    });
    return {};
  },
  recordError: (_, error) => mockNative.reports.push(error),
}));

/** Starts the app, has a sync fail and the app crash, and returns what became of both. */
async function failAndCrash(native: Partial<typeof mockNative>) {
  Object.assign(mockNative, { linked: true, connected: true, reports: [] }, native);
  const endApp = jest.fn();
  let handler = endApp;
  const ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
  Object.assign(globalThis, { __DEV__: false, ErrorUtils });
  jest.isolateModules(() => {
    const { reportFault, startCrashReports } = jest.requireActual('./crashReports');
    const { CallError } = jest.requireActual('@/core/sync/CallError');
    startCrashReports();
    reportFault(new CallError(503, 'Refused Grandad’s rifle'), 'sync');
  });
  handler(new TypeError('Bad note: meet\n    at Grandad’s farm 10:30'), true);
  await new Promise((settled) => setTimeout(settled));
  return { reports: mockNative.reports, ended: endApp.mock.calls.map(([, fatal]) => fatal) };
}

test('a sync failure and a crash are reported with their stacks, and with nothing that the user typed', async () => {
  const { reports, ended } = await failAndCrash({});
  expect(reports.map(({ message }) => message)).toEqual(['CallError 503 in sync', 'TypeError in app']);
  for (const { stack } of reports) {
    expect(stack).toContain('crashReports.phone.test');
    expect(stack).not.toContain('Grandad');
  }
  expect(ended).toEqual([true]);
});

test.each([{ connected: false }, { linked: false }])(
  'nothing is reported or queued with %j',
  async (native) => {
    expect(await failAndCrash(native)).toEqual({ reports: [], ended: [true] });
  },
);
