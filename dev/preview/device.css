/* The safe-area insets, status bar and home indicator of an iPhone. */

/* SafeAreaProvider reads the insets from the padding of this element. */
.iphone body > div[style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
}

/* The filter makes each shape black on a light background and white on a dark one. */
.iphone body::before,
.iphone body::after {
  content: '';
  position: fixed;
  z-index: 2147483647;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.iphone body::before {
  inset: 0 0 auto;
  height: 50px;
  mask:
    url('./status-time.svg') left 38px top 18px no-repeat,
    url('./status-icons.svg') right 26px top 20px no-repeat;
}
.iphone body::after {
  bottom: 8px;
  left: 50%;
  width: 134px;
  height: 5px;
  margin-left: -67px;
  border-radius: 3px;
}
