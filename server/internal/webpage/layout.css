:root {
  color-scheme: light dark;
  --background: #f4f5f7;
  --surface: #ffffff;
  --surface-variant: #f2f4f7;
  --border: #e4e7ec;
  --outline: #d0d5dd;
  --text: #101828;
  --secondary: #475467;
  --caption: #667085;
  --primary: #4f46e5;
  --on-primary: #ffffff;
  --primary-text: #4f46e5;
  --danger-text: #b42318;
  --danger-background: #fef3f2;
  --content-width: 440px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c111d;
    --surface: #171d2a;
    --surface-variant: #232b3b;
    --border: #2b3445;
    --outline: #4a5568;
    --text: #f5f6f8;
    --secondary: #c3cad6;
    --caption: #98a2b3;
    --primary-text: #b9b5f5;
    --danger-text: #fda29b;
    --danger-background: #3a1a1c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

body {
  max-width: var(--content-width);
  margin: 0 auto;
  padding: clamp(24px, 8vh, 96px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.card {
  display: grid;
  gap: 16px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.5px;
}
p {
  color: var(--secondary);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 24px;
  font-size: 1.0625rem;
  font-weight: 600;
}
.logo {
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: #ffffff;
  object-fit: contain;
}
.card {
  padding: 24px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.caption {
  color: var(--caption);
  font-size: 0.8125rem;
}
.error {
  padding: 12px;
  border-radius: 10px;
  background: var(--danger-background);
  color: var(--danger-text);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  border-color: var(--outline);
  background: none;
  color: var(--text);
}
.button:active {
  opacity: 0.75;
}
