.desktop {
  --card: light-dark(#fff, #1b1f1c);
  --field: light-dark(#f3f5f3, #272b28);
  --field-hover: light-dark(#d9f2dc, #25402a);
  --text: light-dark(#101411, #fff);
  --text-muted: light-dark(#59625c, #a3aba5);

  display: grid;
  grid-template-columns: 340px 414px 340px;
  justify-content: center;
  column-gap: 40px;
  height: 100%;
  overflow-y: auto;
  scrollbar-width: auto;
  color-scheme: light dark;
  background: light-dark(#e6eae6, #0d100e);
  color: var(--text-muted);
  font: 13px/18px NotoSans-Regular;
}

.phone-column {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  height: 100vh;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  border: 12px solid #080908;
  border-radius: 60px;
  background: #080908;
  box-shadow:
    0 0 0 2px #4a504b,
    0 24px 60px #0004;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  clip-path: inset(0 round 48px);
}
.camera-cutout {
  position: absolute;
  inset: 11px 140px auto;
  height: 30px;
  border-radius: 15px;
  background: #080908;
}

.panel {
  display: grid;
  align-content: center;
  gap: 12px;
  padding: 16px 0;
}
.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px;
}
.panel header img {
  width: 44px;
}
.panel section {
  display: grid;
  gap: 6px;
  padding: 14px 16px 16px;
  border-radius: 18px;
  background: var(--card);
}
.panel :is(h1, h2, strong) {
  display: block;
  margin: 0;
  color: var(--text);
  font: 14px/20px NotoSans-SemiBold;
}
.panel h1 {
  font: 18px/24px NotoSans-Bold;
}
.panel h2 {
  grid-column: 1 / -1;
  margin-bottom: 2px;
}
.panel :is(button, select) {
  min-height: 34px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: var(--field);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}
.panel button:hover {
  background: var(--field-hover);
}
.panel button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.panel .account {
  padding: 8px 12px;
  color: var(--text-muted);
  text-align: start;
}
.panel .actions {
  grid-template-columns: 1fr 1fr;
}
.panel [role='alert'] {
  margin: 4px 0 0;
  color: light-dark(#b3241a, #ff7a70);
}
.control {
  display: grid;
  grid-template-columns: 108px minmax(0, 1fr);
  align-items: center;
}

@media (max-width: 1200px) {
  .desktop {
    grid-template-columns: 414px 320px;
    column-gap: 1.5vw;
  }
  .phone-column {
    grid-area: 1 / 1 / 3;
  }
}
