export const analyzeRoutes = <></>;
