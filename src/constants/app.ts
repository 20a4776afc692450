export const APP_NAME = 'Target Analysis';
