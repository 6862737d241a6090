export const motion = {
  pressDurationMs: 120,
  transitionDurationMs: 240,
  doubleTapIntervalMs: 600,
  pressedScale: 0.97,
} as const;
