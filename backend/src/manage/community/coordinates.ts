import { z } from 'zod';
import { formFields } from '../frame/formFields';

/** Degrees, optional minutes and seconds, and a hemisphere, after spaces are removed. */
const ANGLE =
  /^(\d{1,3}(?:\.\d+)?)°?(?:(?<=°)(\d\d?(?:\.\d+)?)['′’](?:(\d\d?(?:\.\d+)?)["″”])?)?([NSEWO])$/;

/** "O" is the French "ouest". */
const HEMISPHERE_SIGNS: Record<'latitude' | 'longitude', Record<string, number>> = {
  latitude: { N: 1, S: -1 },
  longitude: { E: 1, W: -1, O: -1 },
};
type Axis = keyof typeof HEMISPHERE_SIGNS;

function toDecimalDegrees(input: string, axis: Axis): string {
  const angle = input.replace(/\s/g, '').replaceAll(',', '.').toUpperCase();
  const [, degrees, minutes = 0, seconds = 0, hemisphere = ''] = ANGLE.exec(angle) ?? [];
  const sign = HEMISPHERE_SIGNS[axis][hemisphere];
  if (!sign) return input.replace('−', '-').replace(/°\s*$/, '');
  return (sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600)).toFixed(6);
}

/** Accepts a decimal number, or the formats of maps apps: 48,8566° N and 48°51'23.8"N. */
export const createCoordinateSchema = (axis: Axis, range: z.ZodNumber) =>
  formFields.orBlank(
    z
      .string()
      .max(60)
      .transform((input) => toDecimalDegrees(input, axis))
      .pipe(formFields.number(range)),
  );

/** Maps apps copy both coordinates as one string, which this splits between the two fields. */
export const coordinatePasteScript = String.raw`
document.querySelector('[name=latitude]')?.addEventListener('paste', (event) => {
  const text = event.clipboardData.getData('text').replace(/[()]/g, '').trim();
  const pair = text.match(/^(-?\d+[.,]\d+)[,;\s]+(-?\d+[.,]\d+)$/) ?? text.match(/^(\d.*[NS])[,;\s]+(\d.*[EWO])$/);
  if (!pair) return;
  event.preventDefault();
  [, event.target.value, event.target.form.longitude.value] = pair;
});`;
