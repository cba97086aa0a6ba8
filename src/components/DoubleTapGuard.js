import { createContext, useContext, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const BLOCKED_RADIUS = 28;

const PressPointContext = createContext(null);
const SetPressPointContext = createContext(null);

/**
 * A press often moves another control under the finger: the next card's, or one
 * in a new dialog or screen. After a GuardedPressable is pressed, a transparent
 * view over that point absorbs the second tap of a double tap.
 */
export function DoubleTapGuard({ children }) {
  const [pressPoint, setPressPoint] = useState(null);

  useEffect(() => {
    if (pressPoint) {
      const timer = setTimeout(
        () => setPressPoint(null),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [pressPoint]);

  return (
    <SetPressPointContext value={setPressPoint}>
      <PressPointContext value={pressPoint}>
        {children}
        <SecondTapBlocker />
      </PressPointContext>
    </SetPressPointContext>
  );
}

/** A native Modal is a window of its own, so it renders this as its last child. */
export function SecondTapBlocker() {
  const pressPoint = useContext(PressPointContext);
  if (!pressPoint) {
    return null;
  }
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.blocker, pressPoint]}
    />
  );
}

/** A Pressable for an action that changes what is on screen. See DoubleTapGuard. */
export function GuardedPressable({ onPress, ...pressableProps }) {
  const setPressPoint = useContext(SetPressPointContext);

  function handlePress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A press from a keyboard or screen reader has no coordinates.
    if (pageX && pageY) {
      setPressPoint({ left: pageX, top: pageY });
    }
    onPress();
  }

  return <Pressable onPress={handlePress} {...pressableProps} />;
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * BLOCKED_RADIUS,
    height: 2 * BLOCKED_RADIUS,
    margin: -BLOCKED_RADIUS,
  },
});
