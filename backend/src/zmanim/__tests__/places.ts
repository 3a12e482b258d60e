export const placeAt = (latitude, longitude, timezone, customs = {}) => ({
  latitude,
  longitude,
  timezone,
  inIsrael: false,
  tefillinDegrees: 11,
  candleLightingMinutes: 18,
  ...customs,
});

export const PARIS = placeAt(48.8566, 2.3522, 'Europe/Paris');
export const HELSINKI = placeAt(60.1699, 24.9384, 'Europe/Helsinki');
export const JERUSALEM = placeAt(31.7683, 35.2137, 'Asia/Jerusalem', { inIsrael: true });
export const TROMSO = placeAt(69.6492, 18.9553, 'Europe/Oslo');
