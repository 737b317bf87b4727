const DEFAULT_FONT_SIZE = 16;
const chosenSize = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);

/** Styles are in pixels, which a browser's font size setting leaves alone, so it is applied here. */
export const STYLE_TEXT_SCALE: number = Math.min(2, Math.max(1, chosenSize / DEFAULT_FONT_SIZE));
