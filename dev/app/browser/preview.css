/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
  outline: none;
}

/*
 * A covered screen keeps its layout on a phone. Under `display: none`, FlashList
 * would measure every row as empty and render the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
