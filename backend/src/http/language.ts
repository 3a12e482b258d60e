import { firstSpoken } from '@asara/contract/rules/language';
import type { FastifyRequest } from 'fastify';

export const languageAskedBy = (request: FastifyRequest) =>
  firstSpoken(request.headers['accept-language']?.split(',') ?? []);
