import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets a component that mounts later start from the known value instead of animating once. */
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);
  useEffect(() => {
    function handleChange(value: boolean) {
      lastKnownValue = value;
      setIsReduced(value);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
