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

.cannot-run {
  position: fixed;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  overflow: auto;
  padding: 48px 20px;
  background: #12100d;
  color: #f4efe6;
  font: 17px/1.4 sans-serif;
  text-align: center;
}

.cannot-run h1 {
  color: #ffab42;
}

/* No script decides this, since an old browser may fail to read any of ours. */
#too-old {
  display: block;
}

/* The first came with Safari 15.4, and the second with Chrome 100. */
@supports (contain: paint) and (mix-blend-mode: plus-lighter) {
  #too-old {
    display: none;
  }
}

/* The parts in platform/plain-parts.web.tsx. `:where` lets every style of theirs win. */
:where(.plain-view, .plain-text) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background-color: transparent;
}

:where(.plain-view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.pressable) {
  position: relative;
  z-index: 0;
  touch-action: manipulation;
}

:where(.pressable:not([aria-disabled])) {
  cursor: pointer;
}

.pressable:not([aria-disabled]):active {
  opacity: var(--pressed-opacity);
}

:where(.plain-text) {
  position: relative;
  display: inline;
  font-weight: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.plain-text .plain-text) {
  font-weight: inherit;
  white-space: inherit;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  overflow: clip;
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
  :root.printing {
    color-scheme: light;
  }

  .printing body > :not(#printed) {
    display: none;
  }

  #printed {
    display: flex;
    align-items: center;
    justify-content: center;
    height: 100%;
  }
}
