.web-view {
  flex: 1;
  width: 100%;
  border: 0;
}

.picker,
.date-picker {
  font:
    15px/20px -apple-system,
    Roboto,
    sans-serif;
}
.picker {
  position: relative;
  display: flex;
  border: 1px solid #8888;
  border-radius: 10px;
}
.picker select {
  width: 100%;
  min-height: 46px;
  padding: 0 40px 0 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  appearance: none;
}
.picker option {
  background: Canvas;
  color: CanvasText;
}
.picker::after {
  content: '';
  position: absolute;
  top: calc(50% - 6px);
  right: 18px;
  width: 6px;
  height: 6px;
  border: solid;
  border-width: 0 2px 2px 0;
  opacity: 0.6;
  rotate: 45deg;
  pointer-events: none;
}

.date-picker-scrim {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 340px);
  place-content: center;
  padding: 12px;
  background: #10182873;
}
.date-picker {
  padding: 12px;
  border-radius: 20px;
  background: var(--surface);
}
.date-picker :is(button, input) {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
.date-picker button {
  border-radius: 22px;
  cursor: pointer;
}
.date-picker button:disabled {
  opacity: 0.3;
  cursor: default;
}
.date-picker :is(header, footer) {
  display: flex;
  align-items: center;
  padding-left: 10px;
}
.date-picker header strong {
  flex: 1;
  font-size: 17px;
  font-weight: 600;
}
.date-picker header button {
  width: 44px;
  font-size: 26px;
}
.date-picker .days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
  align-items: center;
  text-align: center;
}
.date-picker small {
  font-size: 12px;
  opacity: 0.7;
}
.date-picker footer input {
  flex: 1;
  min-width: 0;
}
.date-picker footer input::-webkit-calendar-picker-indicator {
  display: none;
}
.date-picker footer button {
  padding: 0 16px;
  font-weight: 600;
}
.date-picker button:is([aria-pressed='true'], .confirm) {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
