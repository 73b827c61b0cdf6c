@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  scrollbar-width: none;
}
#root {
  display: flex;
  flex-direction: column;
}
/* A phone's scroll bars take no room, and its fields show focus by their own border. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* Navigation's headers name the browser's system face. */
[style*='system-ui'] {
  font-family: Roboto !important;
}
/* A browser scrolls even a hidden overflow to show a focused field, which would displace a sliding sheet. */
[style*='hidden']:has([role='dialog']) {
  overflow: clip !important;
}
/* A phone's header has the platform's own back button, which is a full target, and a margin at its right. */
div:has(> div > [aria-label$=', back']) > :last-child {
  padding-right: 8px !important;
}
[aria-label$=', back'],
[aria-label='Go back'] {
  padding: 7px !important;
  margin: 0 4px !important;
}
