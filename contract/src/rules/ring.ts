import { MINYAN } from './minyan';

/** Where the ten dots of the mark sit around a centre, clockwise, with the tenth at the top. */
export function ringDots(centre: number, radius: number) {
  return Array.from({ length: MINYAN }, (_, index) => {
    const angle = ((index + 1) / MINYAN) * 2 * Math.PI;
    return { x: centre + radius * Math.sin(angle), y: centre - radius * Math.cos(angle) };
  });
}
