:root {
  --content-width: 560px;
  --success-text: #067647;
  --success-background: #ecfdf3;
}
@media (prefers-color-scheme: dark) {
  :root {
    --success-text: #75e0a7;
    --success-background: #0f2e25;
  }
}
@media (max-width: 600px) {
  body {
    padding-top: 16px;
  }
  .brand {
    margin-bottom: 16px;
  }
}
@media (hover: none) {
  .drop-hint {
    display: none;
  }
}

.text {
  display: grid;
  gap: 8px;
}
.caption {
  text-align: center;
}
.notice {
  justify-items: center;
  gap: 8px;
  padding: 40px 24px;
  text-align: center;
}
.notice h1 {
  margin-top: 8px;
  outline: none;
}
.button:disabled {
  background: var(--surface-variant);
  color: var(--caption);
  cursor: default;
}

.symbol {
  width: 64px;
  height: 64px;
  padding: 18px;
  border-radius: 50%;
  background: var(--surface-variant);
  fill: none;
  stroke: var(--secondary);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.symbol.branded {
  background: color-mix(in srgb, var(--primary) 14%, var(--surface));
  stroke: var(--text);
}
.symbol.success {
  background: var(--success-background);
  stroke: var(--success-text);
}

#drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 28px 16px;
  border: 2px dashed var(--outline);
  border-radius: 12px;
  color: var(--secondary);
  cursor: pointer;
}
#drop-zone .button {
  padding-inline: 28px;
}
#drop-zone.is-active,
#drop-zone:has(:focus-visible) {
  border-color: var(--primary);
  background: color-mix(in srgb, var(--primary) 8%, var(--surface));
}
#file-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

#files {
  display: flex;
  flex-direction: column;
  padding: 0;
  list-style: none;
}
#files:empty {
  display: none;
}
#files li {
  display: grid;
  gap: 4px;
  padding: 12px 0;
  border-bottom: 1px solid var(--border);
  content-visibility: auto;
  contain-intrinsic-size: auto 68px;
}
#files .name {
  font-weight: 500;
}
#files .result {
  color: var(--caption);
  font-size: 0.8125rem;
}
#files .uploaded .result {
  color: var(--success-text);
}
#files .refused,
#files .failed {
  order: -1;
}
#files .refused .result,
#files .failed .result {
  color: var(--danger-text);
}
progress {
  width: 100%;
  accent-color: var(--primary);
}
