/** Set DEV_HOST to this computer's address on the local network to let a real phone in. */
export const HOST = process.env.DEV_HOST || 'localhost';

export const PORTS = {
  api: Number(process.env.DEV_API_PORT || 3000),
  metro: Number(process.env.DEV_METRO_PORT || 8081),
  preview: Number(process.env.DEV_PREVIEW_PORT || 8082),
};

export const API_URL = `http://${HOST}:${PORTS.api}`;
export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;
