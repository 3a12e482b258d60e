import { findSupportedLanguage } from '@asara/contract/rules/language';
import type { FastifyRequest } from 'fastify';

export const getRequestLanguage = (request: FastifyRequest) =>
  findSupportedLanguage(request.headers['accept-language']?.split(',') ?? []);
