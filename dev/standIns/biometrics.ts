import type { Biometrics } from '@/lib/device/biometrics';

export const biometrics: Biometrics = {}; // SLOT
