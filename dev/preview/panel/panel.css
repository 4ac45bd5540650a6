body {
  margin: 0;
}
.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 56px;
  min-height: 100vh;
  background: #e4e7ec;
  color: #101828;
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 8px solid #1d2433;
  border-radius: 56px;
  background: #fff;
  box-shadow: 0 24px 48px #10182833;
}
.phone.narrow {
  width: 320px;
  height: min(640px, 100vh - 48px);
  margin: 0 35px;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.workbench aside {
  width: 320px;
  padding: 16px 0;
}
.workbench h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 0 16px;
  font-size: 18px;
}
.workbench h1 img {
  width: 28px;
}
.workbench h1 span,
.workbench small {
  color: #475467;
  font-weight: 400;
}
.workbench section {
  margin-top: 12px;
  overflow: hidden;
  border-radius: 12px;
  background: #fff;
}
.workbench h2 {
  margin: 0;
  padding: 10px 14px 6px;
  color: #475467;
  font-size: 12px;
  font-weight: 600;
}
.workbench :is(label, form, .row, p) {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  min-height: 38px;
  margin: 0;
  padding: 0 14px;
}
.workbench :is(button, input, select, a) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  accent-color: #4f46e5;
}
.workbench :is(label, form, .row) {
  border-top: 1px solid #eaecf0;
}
.workbench :is(button, a) {
  color: #4f46e5;
  font-weight: 500;
  cursor: pointer;
}
.workbench .row:hover {
  background: #f4f5f7;
}
.workbench form input {
  flex: 1;
  min-width: 0;
  padding: 0;
  font-size: 13px;
}
.workbench p {
  color: #b42318;
}
.workbench select {
  text-align: right;
}
