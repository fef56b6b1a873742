/* Makes the browser lay the app out as a phone does. */
html {
  color-scheme: dark;
  background: black;
}
body {
  margin: 0 auto !important;
  max-width: 430px;
  word-break: keep-all;
}
input,
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}
/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
textarea {
  field-sizing: content;
}
/* Unlike Yoga, CSS does not shrink a text below the width of its longest word. */
:where(.shrink, .flex-1) {
  min-width: 0;
}
