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

/* react-native-web and Paper both list Roboto. Inter replaces it where it is installed. */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local('Inter-Regular'), local('Roboto-Regular');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local('Inter-Medium'), local('Roboto-Medium');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local('Inter-SemiBold'), local('Roboto-SemiBold');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local('Inter-Bold'), local('Roboto-Bold');
}
