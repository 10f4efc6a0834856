export const PULSE_FRAMES = {
  from: { opacity: 0.5, transform: 'scale(1)' },
  to: { opacity: 0, transform: 'scale(2.5)' },
};

export const PULSE_TIMING = {
  animationDuration: '1.8s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} as const;
