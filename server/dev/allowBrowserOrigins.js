import cors from 'cors';

/** Lets the browser preview call the API from Metro's origin. A phone needs no CORS. */
export const allowBrowserOrigins = cors({ exposedHeaders: ['Retry-After'], maxAge: 600 });
