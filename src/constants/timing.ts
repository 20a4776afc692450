/** How long a notice, and so the offer to undo a deletion, stays on screen. */
export const UNDO_MS = 6000;
