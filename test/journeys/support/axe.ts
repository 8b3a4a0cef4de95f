/** Adds axe to every document and frame that loads from now on. */
export function installAxe({ page }) {
  return page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
}

/** Returns each violated rule with the first element that violates it. */
export function listAxeViolations({ page }) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });
}
