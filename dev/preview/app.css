/* Makes the page behave like a phone screen. */
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* A phone's multiline input grows with its text, and a one-line input ends in an ellipsis. */
textarea {
  field-sizing: content;
}
input {
  text-overflow: ellipsis;
}
input:focus,
textarea:focus,
select:focus,
[tabindex='-1']:focus {
  outline: none;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

/* react-native-web and Paper both list Roboto. Inter takes its name, so layout is the same on every computer. */
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: block;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
}
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: block;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}
