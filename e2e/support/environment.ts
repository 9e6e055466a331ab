/** With ALONGSIDE_PORT set to the port of a running `npm run dev`, the tests use that. */
export const APP_PORT = Number(process.env.ALONGSIDE_PORT ?? 8091);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${APP_PORT + 1}`;
export const TIME_ZONE = 'Europe/Berlin';
