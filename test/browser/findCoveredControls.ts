/** Returns the names of the pinned controls under the toast. One that scrolls can move clear of it. */
export function findCoveredControls(page) {
  return page.evaluate(() => {
    const toast = document.querySelector('#root [role="status"]');
    if (toast === null) return [];

    function isPinned(element) {
      if (element === null) return true;
      return getComputedStyle(element).overflowY !== 'auto' && isPinned(element.parentElement);
    }

    function isUnderToast(element) {
      const box = element.getBoundingClientRect();
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
    }

    return [...document.querySelectorAll('#root :is(button, [role="tab"], [role="radio"])')]
      .filter((element) => !toast.contains(element) && !element.closest('[aria-hidden="true"]'))
      .filter((element) => isPinned(element) && isUnderToast(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}
