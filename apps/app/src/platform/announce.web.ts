// A live region is read out only if it was in the page before its text changed.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(text: string): void {
  region.replaceChildren(document.createTextNode(text));
}
