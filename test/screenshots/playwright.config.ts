import { defineConfig } from '@playwright/test';
import { browserConfig } from '../support/browserConfig';

export default defineConfig({ ...browserConfig, timeout: 300_000 });
