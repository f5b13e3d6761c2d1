/**
 * In a browser, the stack hides a covered screen with `display: none`. A list there then measures each row as 0 high and
 * mounts all of them. On a phone the screen keeps its layout, and this rule gives the preview the same behaviour.
 */
export function keepLayoutOfCoveredScreens(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
