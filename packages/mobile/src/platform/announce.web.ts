// `announceForAccessibility` does nothing in a browser. A live region must exist before it changes.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('role', 'log');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(liveRegion);

export function announceMessage(message: string): void {
  liveRegion.textContent = message;
}
