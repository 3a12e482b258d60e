import type { Biometrics } from '../device/biometrics';
import { i18n } from '../i18n';

/** Runs the phone's own prompt. One that could not be shown is a no. */
export const confirmOwner = (biometrics: Biometrics, to: 'unlock' | 'turnOn' | 'turnOff') =>
  biometrics
    .confirmOwner({ reason: i18n.t(`lock.prompt.${to}`), cancel: i18n.t('common.cancel') })
    .catch(() => false);
