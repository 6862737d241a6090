@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}

@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}

@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * A covered screen keeps its layout on a phone, but react-native-screens gives it `display: none`
 * in a browser. FlashList would measure its rows as 0 pixels high, and mount all of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
}

/* A phone detaches an inactive tab. In a browser it lies behind the active one, and takes focus. */
#root div[style*='z-index: -1'] {
  visibility: hidden;
}

/* simulateFontScale.ts sets the attribute and the variables. */
[data-font-scaled] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}
