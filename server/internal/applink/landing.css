h2 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}
.text {
  display: grid;
  gap: 6px;
}
.caption {
  text-align: center;
}

code {
  padding: 13px 8px;
  border-radius: 10px;
  background: var(--surface-variant);
  font:
    600 1.0625rem/1.3 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}

h1,
h2,
.caption {
  text-wrap: balance;
}
