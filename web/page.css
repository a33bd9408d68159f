html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #071411;
  color: #f3ecdc;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* The twelve lamps, until the app has loaded. */
#root:empty::before {
  content: '';
  width: 168px;
  height: 14px;
  margin: auto;
  background: radial-gradient(circle, #ffbe45 4.5px, transparent 5.5px) 0 0 / 14px;
}

* {
  scrollbar-color: #1a352e transparent;
  scrollbar-width: thin;
}

/* Focusing a field also scrolls the error under it into view. */
input {
  scroll-margin-bottom: 56px;
}

/* Two rings drawn inside, so that focus shows on amber and green alike and is never clipped. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid #f3ecdc;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #071411;
}
