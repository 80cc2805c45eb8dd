/* On the phone, a font's family name is its file name. The weight range prevents synthetic bold. */
@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Regular';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-SemiBold';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Bold';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'lucide';
  src: url('../assets/fonts/lucide.ttf');
  font-weight: 100 900;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e9e5f3, #0b0913);
  --background: light-dark(#f6f4fa, #14111f);
  --surface: light-dark(#ffffff, #211c32);
  --text: light-dark(#1d1830, #efecf8);
  --text-secondary: light-dark(#5c5673, #aba4c2);
  --primary: light-dark(#5b3dc4, #b9a5ff);
  --on-primary: light-dark(#ffffff, #1d1830);
  --primary-container: light-dark(#ece7fb, #332a55);
  --divider: light-dark(#e2deec, #352f4a);
  --outline: light-dark(#857e9e, #7f779b);
  --bezel: light-dark(#1d1830, #352f4a);
  --font-regular: 'AtkinsonHyperlegibleNext-Regular', sans-serif;
  --font-bold: 'AtkinsonHyperlegibleNext-Bold', sans-serif;
}

body {
  display: grid;
  grid-template: 'app' minmax(0, 1fr) / minmax(0, 1fr);
  box-sizing: border-box;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
}

/* react-native-web appends each Modal to the body. Containment confines its fixed position to the app's area. */
body > div {
  grid-area: app;
  contain: strict;
  pointer-events: none;
}

#app,
:where(body > div > *) {
  pointer-events: auto;
}

#app {
  display: flex;
  flex-direction: column;
  background: var(--background);
}

#panel {
  display: none;
}

.page-status {
  margin: auto;
  padding: 32px;
  font: 17px/1.4 var(--font-regular);
  text-align: center;
}

@media (width > 600px) {
  .framed {
    grid-template: 'app panel' minmax(0, 1fr) / min(390px, 54vw) minmax(0, 700px);
    justify-content: center;
    gap: min(48px, 4vw);
    padding-inline: 20px 8px;
    background: var(--page);
  }

  .framed > div {
    align-self: center;
    height: min(844px, 100dvh - 40px);
    border-radius: 28px;
  }

  .framed #app {
    box-shadow:
      0 0 0 9px var(--bezel),
      0 24px 64px rgb(29 24 48 / 35%);
    outline: 2px solid var(--bezel);
    outline-offset: -1px;
  }

  .framed #panel {
    display: block;
    grid-area: panel;
    overflow-y: auto;
  }
}
