.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color-scheme: light dark;
  background: light-dark(#d9e2e2, #1b2325);
  color: CanvasText;
  font:
    14px/1.4 Inter_400Regular,
    sans-serif;
}
#preview-phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: Canvas;
}
.preview-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}

.preview-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 30;
  translate: -50% 0;
  border-radius: 0 0 12px 12px;
  background: light-dark(#ffffff, #2b3638);
  box-shadow: 0 2px 12px #00000040;
}
.preview-panel > summary {
  padding: 4px 12px;
  cursor: pointer;
  font-size: 12px;
}
.preview-panel:not([open]) > summary > span {
  display: none;
}
.preview-panel > div {
  display: grid;
  gap: 8px;
  width: 280px;
  padding: 8px 12px 12px;
}
.preview-panel :is(section, label) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
:is(.preview-panel, .preview-dialog) :is(button, select, input:not([type='checkbox'])) {
  padding: 7px 10px;
  border: 1px solid #80808066;
  border-radius: 8px;
  background: Canvas;
  cursor: pointer;
}
:is(.preview-panel, .preview-dialog) button {
  flex: 1 1 auto;
}
.preview-panel button:disabled {
  opacity: 0.5;
}

.preview-backdrop {
  overflow: auto;
  position: absolute;
  inset: 0;
  z-index: 20;
  display: grid;
  place-items: center;
  padding: 20px;
  background: #00000080;
}
.preview-dialog {
  display: grid;
  gap: 10px;
  width: 100%;
  padding: 16px;
  border-radius: 14px;
  background: light-dark(#ffffff, #2b3638);
}
.preview-dialog p {
  max-height: 25vh;
  overflow: auto;
  white-space: pre-wrap;
}
.preview-dialog a {
  color: LinkText;
  text-decoration: underline;
}
.preview-dialog :is(footer, label) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.preview-banners {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 10;
  display: grid;
  gap: 6px;
}
.preview-banner {
  display: flex;
  border-radius: 18px;
  background: #22292bf5;
  color: #ffffff;
  box-shadow: 0 6px 20px #00000059;
}
.preview-banner button {
  padding: 12px 16px;
  cursor: pointer;
}
.preview-banner button:first-child {
  display: grid;
  flex: 1;
  text-align: left;
}

@media (min-width: 760px) {
  #preview-phone {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 32px;
    box-shadow: 0 12px 48px #00000040;
  }
  .preview-panel {
    position: static;
    translate: none;
    border-radius: 12px;
  }
}
