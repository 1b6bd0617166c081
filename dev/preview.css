@font-face {
  font-family: Barlow-Regular;
  src: url('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf');
}

@font-face {
  font-family: Barlow-Medium;
  src: url('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf');
}

@font-face {
  font-family: Barlow-SemiBold;
  src: url('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
}

#app * {
  scrollbar-width: thin;
  scrollbar-color: #7c8889 transparent;
}

/* Inputs draw their own focus, and a dialog's title takes it only for screen readers. */
input,
textarea,
h1 {
  outline: none;
}

/* Multiline inputs grow with their text on phones. */
textarea {
  field-sizing: content;
}

/* The draggable list measures rows by offsetParent, which must not be its scroller. */
[data-testid='song-list'] {
  position: static !important;
  transform: none !important;
}

[data-testid='drag-handle'] {
  touch-action: none !important;
  cursor: grab !important;
}

/* Lets a horizontal swipe start on text that scrolls vertically. */
[data-testid='song-notes'],
[data-testid='song-hint'] {
  touch-action: pan-y;
}

aside {
  display: none;
}

/* A desktop window shows the app at phone size. Smaller windows stand for phones and tablets. */
@media (min-width: 1000px) and (min-height: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #4f5a5b;
  }

  #app {
    width: 390px;
    max-height: 844px;
    border-radius: 16px;
  }

  aside {
    display: grid;
    gap: 8px;
    width: 220px;
    color: #fff;
    font: 18px Barlow-Regular;
  }

  aside button {
    min-height: 48px;
    border: 2px solid currentcolor;
    border-radius: 6px;
    background: none;
    color: inherit;
    font: 18px Barlow-Medium;
    cursor: pointer;
  }
}
