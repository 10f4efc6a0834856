/** Longer than a shaky hand loses a code for. */
const OUT_OF_VIEW_MS = 3000;

interface Sightings {
  /** True for a code that has just come into view, and false for its later frames. */
  isNew: (payload: string) => boolean;
  /** Takes the codes last seen to be in view still, after a pause of the camera. */
  resume: () => void;
  forget: () => void;
}

export const createSightings = (): Sightings => {
  const lastSeen = new Map<string, number>();
  return {
    isNew: (payload) => {
      const now = Date.now();
      for (const [seen, at] of lastSeen) {
        if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(seen);
      }
      const inView = lastSeen.has(payload);
      lastSeen.set(payload, now);
      return !inView;
    },
    resume: () => {
      for (const seen of lastSeen.keys()) lastSeen.set(seen, Date.now());
    },
    forget: () => lastSeen.clear(),
  };
};
