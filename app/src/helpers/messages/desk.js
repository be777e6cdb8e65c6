/** True in a browser with a mouse, where Enter sends and text is selected rather than swiped. */
export const isDesk = globalThis.matchMedia?.("(pointer: fine)").matches ?? false;
