import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './text';

interface LiveTextProps extends TextProps {
  children: string;
  /** An alert is spoken when it appears. A status is spoken only when it changes. */
  role: 'alert' | 'status';
}

/** Text that a screen reader speaks unasked. On a phone, a role or `aria-live` alone stays silent. */
export function LiveText(props: LiveTextProps): ReactNode {
  const spoken = props['aria-label'] ?? props.children;
  const lastSpoken = useRef(props.role === 'status' ? spoken : null);

  useEffect(() => {
    if (spoken !== lastSpoken.current)
      AccessibilityInfo.announceForAccessibility(spoken);
    lastSpoken.current = spoken;
  }, [spoken]);

  return <Text {...props} />;
}
