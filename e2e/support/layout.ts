import type { Page } from '@playwright/test';

import { front } from './app';

const TARGET = 44;

/** Runs in the browser, so it can use nothing from outside itself. */
function findFaults(root: Element, target: number): { fault: string; text: string }[] {
  const faults: { fault: string; text: string }[] = [];
  const surfaces = [root, ...document.querySelectorAll('[role=tablist]')];
  const all = (selector: string) =>
    surfaces
      .flatMap((surface) => [...surface.querySelectorAll<HTMLElement>(selector)])
      .filter((element) => element.checkVisibility());
  const scrollsSideways = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowX);
  const inStrip = (element: Element | null): boolean =>
    !!element && (scrollsSideways(element) || inStrip(element.parentElement));

  function breaksAWord(node: Node): boolean {
    const withoutLinks = node.textContent!.replace(/https:\S+/g, (link) => ' '.repeat(link.length));
    return [...withoutLinks.matchAll(/[\p{L}\p{N}]{2,}/gu)].some(({ 0: word, index }) => {
      const [second, last] = [1, word.length - 1].map((at) => {
        const letter = new Range();
        letter.setStart(node, index + at);
        letter.setEnd(node, index + at + 1);
        return letter.getBoundingClientRect().top;
      });
      return last > second + 2;
    });
  }

  function hidesPlaceholder(input: HTMLInputElement): boolean {
    const pen = document.createElement('canvas').getContext('2d')!;
    pen.font = getComputedStyle(input).font;
    return !input.value && pen.measureText(input.placeholder).width > input.clientWidth + 1;
  }

  if (document.documentElement.scrollWidth > innerWidth) faults.push({ fault: 'scrolls sideways', text: 'page' });
  for (const label of all('[dir=auto]:not(input, textarea)')) {
    const text = label.textContent;
    if (!/[\p{L}\p{N}]/u.test(text)) continue;
    const { left, right } = label.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !inStrip(label)) faults.push({ fault: 'off the screen', text });
    if (label.scrollWidth > label.clientWidth + 1 || label.scrollHeight > label.clientHeight + 4)
      faults.push({ fault: 'clipped', text });
    if ([...label.childNodes].some((node) => node instanceof Text && breaksAWord(node)))
      faults.push({ fault: 'broken word', text });
  }
  for (const input of all('input[placeholder]') as HTMLInputElement[])
    if (hidesPlaceholder(input)) faults.push({ fault: 'clipped', text: input.placeholder });
  for (const control of all('button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]')) {
    if (control.closest('[aria-hidden=true]')) continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < target - 0.5)
      faults.push({
        fault: `small target (${Math.round(width)} × ${Math.round(height)})`,
        text: `${control.ariaLabel}`,
      });
  }
  for (const element of all('[dir=auto], [aria-label]')) {
    const key = /\b[a-z]+(\.[a-z][\w-]+){2,}|\b(common|cuts|billing|settings)\.\w+|\{\{\w+/.exec(
      element.ariaLabel ?? element.textContent,
    );
    if (key) faults.push({ fault: 'raw key', text: key[0] });
  }
  return faults;
}

/** What is wrong with the layout of the top sheet or screen. */
export const layoutFaults = (page: Page) => front(page).evaluate(findFaults, TARGET);
