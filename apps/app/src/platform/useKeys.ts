/** By `KeyboardEvent.key`, after `Mod+` for Ctrl or ⌘ and `Shift+`: `Mod+Enter`, `Shift+ArrowUp`. */
export type KeyActions = Record<string, (() => void) | undefined>;

/** Keyboard shortcuts, while this screen is in front. A phone has none. */
export function useKeys(_actions: KeyActions): void {}
