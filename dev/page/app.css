@font-face {
  font-family: Inter-Regular;
  src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: SpaceGrotesk-Medium;
  src: url(/assets/src/assets/fonts/SpaceGrotesk-Medium.ttf);
}
@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url(/assets/src/assets/fonts/SpaceGrotesk-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

body {
  overflow: hidden;
  background: var(--ground);
}

.waiting {
  margin: auto 24px;
  font: 15px/22px system-ui;
  text-align: center;
  white-space: pre-line;
}

/* The phone's screen: the app, and each Modal that it adds to the body. */
body > div {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
  pointer-events: none;
}

:where(body > div > *) {
  pointer-events: auto;
}

.plainPreview {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* On a wide window the panel shows, and the phone has its own size beside it. */
#panel:not(:empty) {
  &,
  & ~ div {
    position: fixed;
    inset-block: 0;
    height: min(844px, 100% - 32px);
    margin-block: auto;
  }

  & {
    left: 50%;
    width: 436px;
  }

  & ~ div {
    left: calc(50% - 428px);
    width: 390px;
    border-radius: 22px;
  }

  & ~ #phone {
    box-shadow:
      0 0 0 6px var(--text),
      0 18px 44px rgb(43 38 35 / 0.3);
  }
}

#panel {
  display: flex;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  overflow-y: auto;
  color: var(--text);
  font: 14px/20px Inter-Regular;
  scrollbar-width: thin;

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font: 26px/32px SpaceGrotesk-Bold;
  }

  h2 {
    flex: 1;
    font: 17px/22px SpaceGrotesk-Bold;
  }

  header p {
    color: var(--mutedText);
  }

  details {
    padding: 6px 16px;
    border: 1px solid var(--hairline);
    border-radius: 20px;
    background: var(--raised);
  }

  details[open] {
    padding-bottom: 16px;
  }

  details[open] .chevron {
    rotate: 180deg;
  }

  summary,
  .row {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
  }

  .row {
    margin-top: 6px;
  }

  .name {
    flex: 0 0 84px;
    color: var(--mutedText);
  }

  .badge {
    display: grid;
    place-items: center;
    width: 32px;
    height: 32px;
    border-radius: 10px;
    background: var(--accentTint);
    color: var(--accentText);
  }

  summary,
  .key {
    cursor: pointer;
    user-select: none;
  }

  .key {
    position: relative;
    display: flex;
    flex: 1 1 auto;
    align-items: center;
    justify-content: center;
    gap: 6px;
    box-sizing: border-box;
    min-width: 0;
    height: 44px;
    padding: 0 6px;
    border: 1.5px solid var(--hairline);
    border-radius: 14px;
    background: none;
    color: inherit;
    font: 13px Inter-SemiBold;
    transition: scale 150ms;
  }

  .key span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .key input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }

  .key:hover {
    border-color: var(--outline);
  }

  .key:active {
    scale: 0.97;
  }

  .key:has(:checked),
  .key.chosen {
    border-color: var(--accentText);
    background: var(--accentTint);
    color: var(--accentText);
  }

  :focus-visible,
  .key:has(:focus-visible) {
    outline: 2px solid var(--text);
    outline-offset: 1px;
  }

  [role='alert'] {
    margin-top: 10px;
    color: var(--accentText);
    overflow-wrap: anywhere;
  }
}
