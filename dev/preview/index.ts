import { start } from '../../apps/mobile/src/start.tsx';
import './browser-controls.css';
import { browserDevice } from './device/browser-device.ts';

// A journey starts its own API on a free port, and leaves the address here.
const apiUrl = localStorage.getItem('preview/api-url') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

start(browserDevice(), apiUrl);
