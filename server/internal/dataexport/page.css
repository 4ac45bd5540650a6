body {
  max-width: 720px;
  margin: 0 auto;
  padding: 32px 16px;
  background: #f4f5f7;
  color: #101828;
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  letter-spacing: -0.5px;
}
h2 {
  margin: 32px 0 8px;
  font-size: 17px;
}
p,
dt {
  color: #475467;
}
article {
  margin: 8px 0;
  padding: 12px 16px;
  border: 1px solid #e4e7ec;
  border-radius: 12px;
  background: #fff;
  break-inside: avoid;
}
dl {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 6px 16px;
  margin: 0;
}
dd {
  margin: 0;
  white-space: pre-wrap;
}
a {
  display: block;
  padding-top: 8px;
  color: #4f46e5;
}
