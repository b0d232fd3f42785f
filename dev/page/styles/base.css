/* The look of LOOK.md. The colours come from palette.js. */

@font-face {
  font-family: 'Albert Sans';
  font-weight: 400;
  src: url('/dev/fonts/400Regular/AlbertSans_400Regular.ttf');
}

@font-face {
  font-family: 'Albert Sans';
  font-weight: 600;
  src: url('/dev/fonts/600SemiBold/AlbertSans_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --shadow: light-dark(#23231f12, transparent);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
:is(p, ul, .count):not([role], [aria-live]):empty {
  display: none !important;
}

body {
  display: grid;
  grid-template-columns: auto minmax(0, 800px);
  justify-content: center;
  align-items: start;
  gap: 32px;
  padding: 16px 24px;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.4 'Albert Sans',
    system-ui,
    sans-serif;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
}

h1 {
  font-size: 22px;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 17px;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--text);
  text-underline-offset: 3px;
}

img {
  border-radius: 24%;
}

.muted {
  color: var(--muted);
  font-size: 14px;
}

:focus-visible,
fieldset label:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

@keyframes appear {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}

@media (prefers-reduced-motion) {
  * {
    animation: none !important;
    scale: none !important;
  }
}
