#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}

/* TextField draws its own focus border. */
input,
textarea {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its size. The router's web stack collapses it instead, and a
 * FlashList whose rows measure 0 mounts all of them. Remove this once either library prevents that.
 */
div[inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A ScrollView on a phone keeps its offset when its content changes. */
* {
  overflow-anchor: none;
}

/* font-scale.ts sets the attribute and both properties. */
[data-font-scale] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* React Native has no `inert`, so the Tab key would reach the menu that the search covers. */
[aria-hidden='true']:has([role='tablist']) {
  visibility: hidden;
}
