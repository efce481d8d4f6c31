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

html,
body,
#page,
.desk {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.waiting {
  margin-top: 45vh;
  font: 15px system-ui;
  text-align: center;
}

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--ground);
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100%;
  contain: strict;
}

@media (min-width: 900px) and (orientation: landscape) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 26px;
    box-shadow: 0 0 0 6px var(--text);
  }
}

.plainPreview {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
