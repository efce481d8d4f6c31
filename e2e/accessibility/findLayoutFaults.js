/** Runs in the page. Names what is too small, cut off, overlapping or unsafe. */
export function findLayoutFaults(insets) {
  const TARGET = 44;
  const SLACK = 1;
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].pop() ??
    document.body;
  const shown = selector =>
    [...root.querySelectorAll(selector)].filter(
      node => node.checkVisibility() && !node.closest('[aria-hidden="true"]'),
    );
  const boxOf = node => node.getBoundingClientRect();
  const nameOf = node =>
    `"${(node.ariaLabel ?? node.textContent).slice(0, 40)}"`;
  const parentsOf = ({parentElement}) =>
    parentElement === document.body
      ? []
      : [parentElement, ...parentsOf(parentElement)];
  const common = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const hasArea = box =>
    box.right - box.left > SLACK && box.bottom - box.top > SLACK;
  const visiblePart = node =>
    parentsOf(node)
      .filter(parent => getComputedStyle(parent).overflow !== 'visible')
      .map(boxOf)
      .reduce(common, boxOf(node));

  function isCutAlong(node, overflow, start, end, extent) {
    const box = boxOf(node);
    const leaves = frame =>
      box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
    for (const parent of parentsOf(node)) {
      const rule = getComputedStyle(parent)[overflow];
      if (rule === 'auto' || rule === 'scroll') {
        return isCutAlong(parent, overflow, start, end, extent);
      }
      if (rule !== 'visible' && leaves(boxOf(parent))) {
        return true;
      }
    }
    return leaves({[start]: 0, [end]: extent});
  }

  const isCut = node =>
    isCutAlong(node, 'overflowX', 'left', 'right', innerWidth) ||
    isCutAlong(node, 'overflowY', 'top', 'bottom', innerHeight);

  const isShortened = text =>
    text.scrollWidth > text.clientWidth + SLACK ||
    (getComputedStyle(text).overflow !== 'visible' &&
      text.scrollHeight > 1.2 * text.clientHeight);

  function isSmall(control) {
    // A switch is hit anywhere on its row.
    const target = control.matches('input')
      ? control.closest('[tabindex="-1"]')
      : control;
    return Math.min(target.offsetWidth, target.offsetHeight) < TARGET;
  }

  function isUnsafe(node) {
    const part = visiblePart(node);
    return (
      hasArea(part) &&
      (part.top < insets.top - SLACK ||
        part.bottom > innerHeight - insets.bottom + SLACK)
    );
  }

  function overlapsAmong(nodes) {
    // Notices pass over the screen by design.
    const parts = nodes
      .filter(node => !node.closest('[role="alert"]'))
      .map(node => ({node, part: visiblePart(node)}));
    return parts.flatMap((a, index) =>
      parts
        .slice(index + 1)
        .filter(
          b => !a.node.contains(b.node) && hasArea(common(a.part, b.part)),
        )
        .map(b => `${nameOf(a.node)} overlaps ${nameOf(b.node)}`),
    );
  }

  const controls = shown(
    '[role="button"], [role="tab"], [role="radio"], [role="switch"]',
  );
  const texts = shown('[dir="auto"]');
  const all = [...controls, ...texts];
  const report = (nodes, isFaulty, fault) =>
    nodes.filter(isFaulty).map(node => `${nameOf(node)} ${fault}`);
  return [
    ...(controls.length > 0 ? [] : ['The screen has no control']),
    ...report(controls, isSmall, `is under ${TARGET} px`),
    ...report(texts, isShortened, 'is shortened'),
    ...report(all, isCut, 'is cut off'),
    ...report(all, isUnsafe, 'is outside the safe area'),
    ...overlapsAmong(all),
  ];
}
