import type { Page } from '@playwright/test';

/** Runs in the page. Text that is shortened on purpose, and carousel slides that wait their turn, are let be. */
function findClippedText(): string[] {
  const clipped: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement!;
    const { webkitLineClamp, textOverflow } = getComputedStyle(element);
    const isShortened = webkitLineClamp !== 'none' || textOverflow === 'ellipsis';
    if (!element.checkVisibility() || isShortened || element.closest('[aria-hidden="true"]')) continue;

    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const text = range.getBoundingClientRect();
    // A line's box is a little taller than the line, and its last space hangs over the edge.
    const slack = parseFloat(getComputedStyle(element).fontSize) / 3;
    let canScrollDown = false;
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden';
      if (scrollsSideways) break;
      canScrollDown ||= overflowY === 'auto' || overflowY === 'scroll';
      if (display === 'contents') continue;
      const { left, right, top, bottom, height } = box.getBoundingClientRect();
      const isOutSideways = text.left < left - slack || text.right > right + slack;
      const isOutVertically =
        !canScrollDown && height > 0 && (text.top < top - slack || text.bottom > bottom + slack);
      if (isOutSideways || (isOutVertically && (overflowY === 'hidden' || box.role === 'button'))) {
        clipped.push(`clipped: ${element.textContent}`);
        break;
      }
    }
  }
  return clipped;
}

const UNTRANSLATED = {
  en: /[ぁ-んァ-ン一-龠]+|\{\{|\b[a-z]+\.[a-z]\w+/gi,
  ja: /[a-z]{3,}|\{\{/g,
};

/** Text that is cut off, or is not in the page's language. `verbatim` is what the chain or the member typed. */
export async function layoutFaults(page: Page, language: 'ja' | 'en', verbatim: (string | RegExp)[]) {
  const text = verbatim.reduce<string>(
    (rest, typed) => rest.replaceAll(typed, ''),
    await page.locator('body').innerText(),
  );
  const untranslated = (text.match(UNTRANSLATED[language]) ?? []).map((word) => `untranslated: ${word}`);
  return [...(await page.evaluate(findClippedText)), ...untranslated];
}
