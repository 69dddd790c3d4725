.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  font-family: system-ui, sans-serif;
}

.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

.phone * {
  scrollbar-width: none;
}

@media (min-width: 601px) {
  .workbench {
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 12px;
    background: #11111b;
  }

  .phone,
  .panel {
    height: 100%;
    max-height: 844px;
  }

  .phone {
    flex: 0 0 390px;
    border-radius: 28px;
    outline: 1px solid #45475a;
  }
}

.panel button,
.banner button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel {
  flex: 0 1 320px;
  overflow: auto;
  color: #cdd6f4;
  font-size: 14px;
}

.panel h2 {
  margin: 20px 0 8px;
  font-size: inherit;
}

.panel ol {
  padding: 0;
  line-height: 1.5;
  list-style: none;
}

.panel button {
  margin: 0 6px 6px 0;
  padding: 8px 12px;
  border-radius: 10px;
  background: #313244;
}

.panel button[aria-pressed='true'] {
  background: #fab387;
  color: #11111b;
}

/* Over the app rather than on it, so that a banner left there never hides a button. */
.tray {
  background: #11111b;
}

.banner {
  display: flex;
  margin: 6px;
  border-radius: 22px;
  background: #45475a;
  color: #fff;
  font-size: 14px;
}

.banner button {
  min-width: 44px;
}

.banner button:first-child {
  display: grid;
  flex: 1;
  padding: 6px 0 6px 16px;
  text-align: left;
}
