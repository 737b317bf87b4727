/** What font sizes are multiplied by in styles. A phone enlarges text by itself. */
export const STYLE_TEXT_SCALE: number = 1;
