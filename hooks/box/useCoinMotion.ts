import { useEffect, useRef } from 'react';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { springs } from '@/constants/theme';

/** From the tap until the coin lands in the box. */
export const FALL_TIME = 480;

const JOLT_TIME = 70;
const WOBBLE = { damping: 7, stiffness: 260, mass: 0.6 };
const LEAP = { damping: 13, stiffness: 130, mass: 0.9 };

const jolt = () => withSequence(withTiming(1, { duration: JOLT_TIME }), withSpring(0, WOBBLE));

/**
 * The coin is tossed, turns once and falls `depth` points. The box gives under it, and sparks rise.
 * Where the phone asks for less motion, Reanimated goes straight to the end.
 */
export function useCoinMotion(hasCoin: boolean, depth: number) {
  const flight = useSharedValue(Number(hasCoin));
  const rise = useSharedValue(Number(hasCoin));
  const press = useSharedValue(1);
  const squash = useSharedValue(0);
  const tilt = useSharedValue(0);

  const shown = useRef(hasCoin);
  useEffect(() => {
    if (shown.current === hasCoin) return;
    shown.current = hasCoin;
    if (hasCoin) {
      flight.set(withTiming(1, { duration: FALL_TIME, easing: Easing.linear }));
      squash.set(withDelay(FALL_TIME, jolt()));
      rise.set(withDelay(FALL_TIME + JOLT_TIME, withSpring(1, LEAP)));
    } else {
      flight.set(0);
      rise.set(0);
      press.set(withSequence(withTiming(0.3, { duration: 0 }), withSpring(1, springs.pop)));
    }
  }, [hasCoin, flight, rise, press, squash]);

  const coin = useAnimatedStyle(() => {
    const time = flight.get();
    return {
      opacity: time < 1 ? 1 : 0,
      transform: [
        { translateY: depth * time * (2.4 * time - 1.4) },
        { scale: press.get() * interpolate(time, [0, 0.7, 1], [1, 0.74, 0.7]) },
        { scaleX: Math.max(0.08, Math.abs(Math.cos(Math.PI * Math.min(1, time / 0.7)))) },
      ],
    };
  });
  const box = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${tilt.get() * 4}deg` },
      { scaleX: 1 + squash.get() * 0.05 },
      { scaleY: 1 - squash.get() * 0.08 },
    ],
  }));

  return {
    coin,
    box,
    rise,
    hold: () => press.set(withSpring(0.92, springs.settle)),
    release: () => press.set(withSpring(1, springs.pop)),
    rattle: () => tilt.set(jolt()),
  };
}
