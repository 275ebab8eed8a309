@tailwind base;
@tailwind components;
@tailwind utilities;

/* The page around the app in a browser. */
@layer base {
  html,
  body,
  #root {
    height: 100%;
  }

  html {
    color-scheme: dark;
    scrollbar-color: theme('colors.outline') transparent;
  }

  body {
    overflow: hidden;
    background-color: theme('colors.page');
  }

  #root {
    display: flex;
  }

  /* Until the app has downloaded, which is slow on a poor signal. */
  #root:empty::after {
    content: 'Loading…';
    margin: auto;
    font-size: 0.875rem;
    color: theme('colors.muted');
  }

  [role='button'],
  [role='tab'],
  [role='radio'],
  [role='switch'] {
    user-select: none;
  }

  :focus-visible {
    outline: 2px solid theme('colors.ink');
    outline-offset: -2px;
  }

  /* Makes the browser follow the order that ListCell.web.tsx gives a list's rows. */
  div:has(> [data-list-cell]) {
    reading-flow: source-order;
  }
}
