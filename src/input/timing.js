/** A second contact or switch press within this interval is a tremor. */
export const REPEAT_INTERVAL_MS = 500;

/** A pointer that leaves its target for less than this keeps its progress. */
export const EXIT_GRACE_MS = 150;

/** How far a contact may drift past its target's edge, in dp. */
export const DRIFT_MARGIN = 24;
