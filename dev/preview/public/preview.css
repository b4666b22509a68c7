html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

#root * {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
#root :is(input, textarea) {
  outline: none;
}

/* A desktop browser has no safe area, so the element that measures it gets a phone's insets. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 24px !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  /* Black over a light background, white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  top: 19px;
  right: 28px;
  width: 66px;
  height: 14px;
  mask: url('/status-bar.svg');
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.workbench {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100%;
  background: #e8e2dc;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #241c18;
  border-radius: 52px;
  background: #fff;
  box-shadow: 0 16px 48px #241c1833;
}

#dev-panel {
  width: 310px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
  color: #241c18;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#dev-panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #fff;
}

#dev-panel :is(h2, p) {
  margin: 0;
  font-size: inherit;
}

#dev-panel :is(label, .row) {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

#dev-panel :is(button, select) {
  padding: 6px 10px;
  border: 1px solid #d5cec6;
  border-radius: 8px;
  background: #f7f5f2;
  color: inherit;
  font: inherit;
}

#dev-panel button {
  cursor: pointer;
}

#dev-panel button:hover {
  background: #ffefe5;
}

#dev-panel [role='alert'] {
  color: #b3261e;
}
