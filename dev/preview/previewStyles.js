// In the browser, the native stack hides an inactive screen with `display: none`. Its list then
// measures 0 px, and FlashList mounts every row. On a phone the screen keeps its size.
const HIDDEN_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;

// A phone draws no focus ring around a text field; the field's own border shows focus.
const INPUT_OUTLINE_RULE = 'input { outline: none; }';

// The browser's switch ignores `thumbColor` while it is on.
const SWITCH_THUMB_RULE = `
  div:has(> [role='switch']) > div:nth-child(2) { background-color: white !important; }`;

export function installPreviewStyles() {
  const style = document.createElement('style');
  style.textContent = HIDDEN_SCREEN_RULE + INPUT_OUTLINE_RULE + SWITCH_THUMB_RULE;
  document.head.append(style);
}
