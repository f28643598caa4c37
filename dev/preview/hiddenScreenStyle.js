// In the browser, the native stack hides an inactive screen with `display: none`. Its list then
// measures 0 px, and FlashList mounts every row. On a phone the screen keeps its size.
const HIDDEN_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;

export function installHiddenScreenStyle() {
  const style = document.createElement('style');
  style.textContent = HIDDEN_SCREEN_RULE;
  document.head.append(style);
}
