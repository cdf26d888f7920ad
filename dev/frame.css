@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url(/fonts/AtkinsonHyperlegibleNext-Regular.ttf);
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Italic;
  src: url(/fonts/AtkinsonHyperlegibleNext-Italic.ttf);
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-SemiBold;
  src: url(/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf);
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url(/fonts/AtkinsonHyperlegibleNext-Bold.ttf);
}

html,
body {
  height: 100%;
  overflow: hidden;
}

body,
#app {
  display: flex;
}

#app {
  flex: 1;
  min-width: 0;
}

#panel {
  display: none;
}

/* Wider than any tablet: a phone-sized frame beside the control panel. */
@media (min-width: 1200px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #e4e5ea;
  }

  #app {
    flex: none;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100vh - 48px);
    overflow: hidden;
    border: 10px solid #111114;
    border-radius: 36px;
    box-shadow: 0 24px 60px #0004;
  }

  #panel {
    display: block;
    width: 400px;
    max-height: 100vh;
    padding: 16px 0;
    overflow-y: auto;
    color: #111114;
    font: 14px AtkinsonHyperlegibleNext-Regular;
  }
}

#panel h1 {
  font: 20px AtkinsonHyperlegibleNext-Bold;
}

#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 12px;
  min-width: 0;
  margin-top: 10px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #fff;
}

#panel legend {
  float: left;
  width: 100%;
  font-family: AtkinsonHyperlegibleNext-Bold;
}

#panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

#panel button,
#panel select {
  padding: 4px 10px;
  border-radius: 8px;
  background: #e5e5ea;
}
