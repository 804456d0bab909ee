import { useEffect, useRef, useState } from 'react';

/** Long enough for a scroll to come to rest and a finger to land on what it stopped at. */
const SETTLE_TIME = 1200;

interface Steadiness<Value> {
  value: Value;
  /** For the list and the view around it. */
  onTouchStart(): void;
  onTouchEnd(): void;
  onScroll(): void;
}

/**
 * Holds a list's order while it is touched or scrolled, so that nothing moves under a finger.
 * A change in `choices` is the person's own doing, and shows at once.
 */
export function useSteady<Value>(latest: Value, choices: unknown): Steadiness<Value> {
  const [held, setHeld] = useState<{ value: Value; choices: unknown } | null>(null);
  const isTouched = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const isHeld = held !== null && held.choices === choices;
  const hold = (): void => {
    if (!isHeld) setHeld({ value: latest, choices });
    clearTimeout(timer.current);
    if (!isTouched.current) timer.current = setTimeout(() => setHeld(null), SETTLE_TIME);
  };
  const touching = (value: boolean) => (): void => {
    isTouched.current = value;
    hold();
  };
  return {
    value: isHeld ? held.value : latest,
    onTouchStart: touching(true),
    onTouchEnd: touching(false),
    onScroll: hold,
  };
}
