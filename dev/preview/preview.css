/* A phone grows a multiline TextInput with its text. */
textarea {
  field-sizing: content;
}
