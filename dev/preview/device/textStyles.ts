// A phone scales text by the system's factor and aligns it by the layout direction.
// react-native-web does neither, so its declarations are rewritten to use page.css's variables.

const ALIGNMENTS: Record<string, string> = {
  start: 'var(--text-start)',
  left: 'var(--text-start)',
  right: 'var(--text-end)',
};

function rewriteDeclarations(style: CSSStyleDeclaration): void {
  for (const property of ['fontSize', 'lineHeight'] as const) {
    if (style[property].endsWith('px')) {
      style[property] = `calc(${style[property]} * var(--font-scale))`;
    }
  }
  const alignment = ALIGNMENTS[style.textAlign];
  if (alignment) {
    style.textAlign = alignment;
  }
  if (style.direction === 'ltr' && !style.getPropertyValue('--text-start')) {
    style.setProperty('--text-start', 'left');
    style.setProperty('--text-end', 'right');
  }
}

let rewrittenRuleCount = 0;

function rewriteDocument(): void {
  const { cssRules } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!.sheet!;
  if (cssRules.length !== rewrittenRuleCount) {
    rewrittenRuleCount = cssRules.length;
    [...cssRules]
      .filter(rule => rule instanceof CSSStyleRule)
      .forEach(rule => rewriteDeclarations(rule.style));
  }
  document.body
    .querySelectorAll<HTMLElement>('[style]')
    .forEach(element => rewriteDeclarations(element.style));
}

const observer = new MutationObserver(rewriteDocument);

/** Left-to-right text at 100% needs no rewriting, so benchmarks do not measure the observer. */
function startRewriting(): void {
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style', 'class'],
  });
  rewriteDocument();
}

export function applyFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--system-font-scale', String(fontScale));
  if (fontScale !== 1) {
    startRewriting();
  }
}

export function applyDirection(direction: 'ltr' | 'rtl'): void {
  document.dir = direction;
  if (direction === 'rtl') {
    startRewriting();
  }
}
