// Runs in the page: lists what a reader would trip over in the topmost screen or sheet.
/* eslint-disable-next-line no-unused-expressions -- the browser evaluates this file and calls its value */
({ hindi, keyPattern }) => {
  const faults = [];
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (element) => element.checkVisibility() && !element.closest('[data-testid="announcement"]');
  const label = (element) => (element.getAttribute('aria-label') ?? element.textContent).trim().slice(0, 40);
  /** Shown in another language on purpose. */
  const bilingual = ['second-script', 'language-choice', 'language-switch', 'translit', 'recovery']
    .map((id) => `[data-testid="${id}"]`)
    .join();

  function checkWords(text, element) {
    if (/(?<![\d:])\d{1,2}:\d\d(?!\s[AP]M)|\b(0|1[3-9]|2\d):\d\d/.test(text))
      faults.push(`24-hour time: ${text}`);
    if (new RegExp(keyPattern).test(text) || /undefined|Invalid Date|NaN|\bnull\b|\{\{|\[object/.test(text))
      faults.push(`raw value: ${text}`);
    const words = text.replace(/\b[AP]M\b|\S+@\S+/g, '');
    if (hindi && /[a-z]{2}/i.test(words) && !element.closest(bilingual))
      faults.push(`English in Hindi: ${text}`);
  }

  const canvas = document.createElement('canvas').getContext('2d');

  /** The ink of a text, vowel marks included, against every box that would cut it. */
  function checkFit(node, element) {
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const style = getComputedStyle(element);
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    const metrics = canvas.measureText(node.data);
    const inkTop = top + metrics.fontBoundingBoxAscent - metrics.actualBoundingBoxAscent;
    const inkBottom = bottom - metrics.fontBoundingBoxDescent + metrics.actualBoundingBoxDescent;
    if (/[\u0900-\u097f]/.test(node.data) && parseFloat(style.lineHeight) < 1.42 * parseFloat(style.fontSize))
      faults.push(`line too tight: ${node.data}`);

    let [scrollsX, scrollsY] = [false, false];
    for (let box = element; box && box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      const cutX = !scrollsX && overflowX === 'hidden' && (left < edge.left - 1 || right > edge.right + 1);
      const cutY =
        !scrollsY && overflowY === 'hidden' && (inkTop < edge.top - 1 || inkBottom > edge.bottom + 1);
      if (cutX || cutY) return faults.push(`clipped: ${node.data}`);
    }
    if (!scrollsX && (left < -1 || right > innerWidth + 1)) faults.push(`off the side: ${node.data}`);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const element = node.parentElement;
    if (!node.data.trim() || !shown(element) || getComputedStyle(element).fontFamily.includes('ionicons'))
      continue;
    checkWords(element.textContent, element);
    if (!element.closest('svg')) checkFit(node, element);
  }

  for (const element of [...root.querySelectorAll('[aria-label], [alt], [placeholder]')].filter(shown)) {
    for (const name of ['aria-label', 'alt', 'placeholder'])
      checkWords(element.getAttribute(name) ?? '', element);
  }

  const tappable =
    'button, input, a[href], [role=button], [role=radio], [role=tab], [role=switch], [role=slider], [role=link]';
  for (const element of [...root.querySelectorAll(tappable)].filter(shown)) {
    const { width, height, right } = element.getBoundingClientRect();
    if (Math.min(width, height) < 43.5)
      faults.push(`${Math.round(width)}x${Math.round(height)} target: ${label(element)}`);
    if (right > innerWidth + 1 && !element.closest('[role=radiogroup]'))
      faults.push(`off the side: ${label(element)}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
  return [...new Set(faults)];
};
