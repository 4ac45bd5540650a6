:root {
  --content-width: 900px;
  --zoom: 1;
}
body {
  padding: 12px 12px 76px;
}
.brand {
  display: none;
}
main {
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}

.sheet {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: #ffffff;
}
.sheet img {
  display: block;
  width: calc(100% * var(--zoom));
  height: auto;
}

summary,
section > .caption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 4px;
}
summary {
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary .caption {
  font-weight: 400;
}
details .card {
  margin-bottom: 12px;
  color: var(--text);
  white-space: pre-wrap;
}

nav {
  position: fixed;
  bottom: 16px;
  left: 50%;
  display: flex;
  overflow: hidden;
  border-radius: 22px;
  background: #232b3b;
  transform: translateX(-50%);
}
nav button {
  width: 56px;
  height: 44px;
  border: 0;
  background: none;
  color: #ffffff;
  font-size: 1.375rem;
  cursor: pointer;
  touch-action: manipulation;
}
nav button:active,
nav button:disabled {
  opacity: 0.4;
}
