// Reanimated skips each of these animations while the system asks for reduced motion.
import { useEffect, useRef, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PULSE_SCALE = 1.2;
const PULSE_RISE_MILLISECONDS = 110;
const PULSE_FALL_MILLISECONDS = 190;
const SLIDE_DISTANCE = 56;
const SLIDE_MILLISECONDS = 260;
const PRESS_GUARD_MILLISECONDS = 450;

/** Scales its children up and back when `trigger` changes, and with `pulsesOnMount` also at first. */
export function Pulse({ trigger, pulsesOnMount = false, style, ...props }) {
  const scale = useSharedValue(1);
  const lastTrigger = useRef(pulsesOnMount ? null : { value: trigger });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (lastTrigger.current && lastTrigger.current.value === trigger) return;
    lastTrigger.current = { value: trigger };
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: PULSE_RISE_MILLISECONDS }),
        withTiming(1, { duration: PULSE_FALL_MILLISECONDS }),
      ),
    );
  }, [trigger, scale]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

/**
 * Slides a list item up when its `index` falls. The item ignores presses meanwhile, also with reduced motion,
 * so that the second tap of a double tap cannot reach the item that replaces a removed one.
 */
export function ReflowingItem({ index, children }) {
  const offset = useSharedValue(0);
  const [settledIndex, setSettledIndex] = useState(index);
  const isMoving = index < settledIndex;
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  if (index > settledIndex) setSettledIndex(index);

  useEffect(() => {
    if (!isMoving) return undefined;
    offset.set(
      withSequence(
        withTiming(SLIDE_DISTANCE, { duration: 0 }),
        withTiming(0, { duration: SLIDE_MILLISECONDS }),
      ),
    );
    const timer = setTimeout(() => setSettledIndex(index), PRESS_GUARD_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [index, isMoving, offset]);

  return (
    <Animated.View style={[animatedStyle, { pointerEvents: isMoving ? 'none' : 'auto' }]}>
      {children}
    </Animated.View>
  );
}
