/** The props of a text input whose text `readTimeInput` reads. */
export const TIME_INPUT_PROPS = { placeholder: '1:02:03', keyboardType: 'numbers-and-punctuation', autoCorrect: false, selectTextOnFocus: true }
