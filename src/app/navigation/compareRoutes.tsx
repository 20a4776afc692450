export const compareRoutes = <></>;
