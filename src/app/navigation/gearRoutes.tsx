export const gearRoutes = <></>;
