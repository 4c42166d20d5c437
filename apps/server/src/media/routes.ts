import type { FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';

export async function mediaRoutes(_app: FastifyInstance, _services: Services): Promise<void> {}

export async function uploadRoutes(_app: FastifyInstance, _services: Services): Promise<void> {}
