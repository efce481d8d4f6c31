/** Small facts about the moment. They are never stored or sent. */
export interface ContextCues {
  timestamp: Date;
  /** 0 is new and 0.5 is full. */
  moonPhase: number;
  moonName: string;
  /** Clockwise from magnetic north. */
  headingDeg: number | null;
  rhythm: number;
  /** Treble minus bass, -1 to 1. */
  soundTilt: number;
  colourfulness: number;
}
