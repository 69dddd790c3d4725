.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  font-family: system-ui, sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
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

.panel {
  flex: 0 1 320px;
  overflow: auto;
  color: #cdd6f4;
  font-size: 14px;
}

.panel h2 {
  margin: 20px 0 8px;
  font-weight: 700;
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

.tray {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
}

/* Stacked as on a phone, with the latest on top. */
.banner {
  display: flex;
  grid-area: 1 / 1;
  border-radius: 18px;
  background: #45475a;
  box-shadow: 0 8px 20px rgb(0 0 0 / 30%);
  color: #fff;
  font-size: 14px;
}

.banner:first-child {
  z-index: 1;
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
