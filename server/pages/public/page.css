@font-face {
  font-family: 'Fira Sans';
  src: url('FiraSans-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Fira Sans';
  font-weight: 600;
  src: url('FiraSans-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Unbounded;
  font-weight: 700;
  src: url('Unbounded-Bold.ttf');
  font-display: swap;
}

:root {
  --ground: #071411;
  --panel: #0f231e;
  --key: #1a352e;
  --text: #f3ecdc;
  --quiet: #a5bab0;
  --mine: #ffbe45;
  --room: #6fe3c1;
  --twelve: #ff8cc6;
  --danger: #ff8873;
  --outline: #668a7e;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px 16px 48px;
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.55 'Fira Sans',
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 24px;
}

h1,
header a,
.figure {
  font-family: Unbounded, sans-serif;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

header a {
  padding: 10px 0;
  color: var(--text);
  text-decoration: none;
}

h1 {
  margin: 0 0 16px;
  font-size: 24px;
  line-height: 1.25;
}

h2 {
  margin: 24px 0 8px;
  font-size: 20px;
  font-weight: 600;
}

p {
  margin: 0 0 12px;
}

a {
  color: var(--mine);
}

.lamps {
  display: flex;
  gap: 4px;
}

.lamps i {
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--mine);
}

.lamps i:last-child {
  background: var(--twelve);
}

.quiet {
  color: var(--quiet);
}

.panel {
  padding: 16px;
  border-radius: 12px;
  background: var(--panel);
}

address {
  font-style: normal;
}

strong,
label {
  font-weight: 600;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  margin-top: 32px;
  padding-top: 8px;
  border-top: 1px solid var(--key);
}

nav a {
  min-width: 44px;
  padding: 10px 0;
  color: var(--quiet);
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border-radius: 8px;
  font: inherit;
}

input {
  margin: 4px 0 12px;
  border: 1px solid var(--outline);
  background: var(--ground);
  color: inherit;
}

button {
  border: 0;
  background: var(--mine);
  color: var(--ground);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.danger {
  background: var(--danger);
}

.problem {
  color: var(--danger);
}
