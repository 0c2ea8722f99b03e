html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  /* As on a phone, only inputs and `selectable` text can be selected. */
  user-select: none;
}

#root {
  display: flex;
}

/* device/textStyles.ts makes the app's text use these variables. */
:root {
  --font-scale: var(--system-font-scale, 1);
  --text-start: left;
  --text-end: right;
}

:root[dir='rtl'] {
  --text-start: right;
  --text-end: left;
}

/* A view's direction changes the alignment of its text. A text's own writingDirection does not. */
[dir='auto'] {
  --text-start: inherit !important;
  --text-end: inherit !important;
}

/* react-native-web drops maxFontSizeMultiplier (tab labels) and allowFontScaling (icons). */
[role='tablist'] {
  --font-scale: min(var(--system-font-scale), 1.2);
}

svg,
[style*='MaterialIcons'] {
  --font-scale: 1;
}

/*
 * A phone detaches the screens behind the one in front and keeps their layout. On the web, tabs stay
 * painted, and a stack uses `display: none`, under which a list measures 0 and mounts every row.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1']:has(> [aria-hidden='true']) {
  display: flex !important;
  content-visibility: hidden;
}
