/* A phone draws these two controls in the app's colours. A browser has to be told. */

/* A field shows its focus with its own border. */
input,
textarea {
  outline: none;
}

/* react-native-web paints the thumb of a switch that is on teal, whatever `thumbColor` says. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}

/* As wide as a large phone, whatever the window. */
body {
  background-color: #877d8b;
}
#root {
  max-width: 430px;
  margin-inline: auto;
}
