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
