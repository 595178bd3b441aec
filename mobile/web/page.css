html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/*
 * A covered screen keeps its size, as it does on a phone. With none, its list would measure every
 * row as 0 high, and draw them all.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

/* What a browser prints while a PrintedPage is mounted. */
#printed {
  display: none;
}

/* With no page margin, a browser has nowhere to put its own header and footer. */
@page {
  margin: 0;
  size: portrait;
}

@media print {
  :root:has(#printed) {
    color-scheme: light;
  }

  body:has(#printed) > :not(#printed) {
    display: none;
  }

  #printed {
    display: flex;
    align-items: center;
    justify-content: center;
    height: 100%;
  }
}
