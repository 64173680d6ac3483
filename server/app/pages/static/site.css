@font-face {
  font-family: Lora;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/lora-latin-500-normal.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/plus-jakarta-sans-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/plus-jakarta-sans-latin-600-normal.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f4ece1;
  --surface: #fffaf3;
  --surface-variant: #eadfd0;
  --on-surface: #27201a;
  --on-surface-variant: #65574a;
  --primary: #1e5244;
  --danger: #a8452c;
  --rings: url('rings-light.svg');
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #161310;
    --surface: #231e19;
    --surface-variant: #312a23;
    --on-surface: #f5ece1;
    --on-surface-variant: #b8ab9c;
    --primary: #8fc4aa;
    --danger: #ee9b82;
    --rings: url('rings-dark.svg');
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 24px;
  background: var(--background);
  color: var(--on-surface);
  font: 400 1rem/1.6 'Plus Jakarta Sans', system-ui, sans-serif;
  word-spacing: 0.08em;
  overflow-wrap: anywhere;
}

body::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: 0;
  right: 0;
  width: min(44vw, 400px);
  aspect-ratio: 1;
  background: var(--rings) left bottom / 150% no-repeat;
  mask-image: radial-gradient(circle at top right, black 25%, transparent 72%);
  opacity: 0.5;
}

header,
h1,
h2 {
  font-family: Lora, Georgia, serif;
  font-weight: 500;
  line-height: 1.25;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 48px;
  font-size: 1.25rem;
}

h1 {
  font-size: 2rem;
}

h2 {
  font-size: 1.4375rem;
}

strong {
  color: var(--on-surface);
  font-weight: 600;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.lead {
  margin: 8px 0 24px;
  color: var(--on-surface-variant);
  font-size: 1.0625rem;
}

.card {
  display: grid;
  gap: 12px;
  margin-bottom: 16px;
  padding: 24px;
  border: 1px solid var(--surface-variant);
  border-radius: 24px;
  background: var(--surface);
}

.card p {
  color: var(--on-surface-variant);
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 56px;
  font: inherit;
}

input {
  padding: 0 16px;
  border: 1px solid var(--on-surface-variant);
  border-radius: 16px;
  background: var(--background);
  color: inherit;
}

input.code {
  font: 500 1.4375rem Lora, Georgia, serif;
  letter-spacing: 0.25em;
  text-align: center;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.card .error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

button {
  margin-top: 4px;
  padding: 8px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--surface);
  font-weight: 600;
  cursor: pointer;
  transition: transform 120ms;
}

button:active {
  transform: scale(0.97);
}

button.danger {
  background: var(--danger);
}

button.secondary {
  background: var(--surface-variant);
  color: var(--on-surface);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  margin-top: 24px;
  font-size: 0.875rem;
}

nav a {
  padding: 12px 4px;
}
