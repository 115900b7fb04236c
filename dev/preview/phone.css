html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bar track, and the app's fields draw their own focus border. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.has-system-bars {
  --inset-top: 50px;
  --inset-bottom: 28px;
}
@media (max-height: 700px) {
  .has-system-bars {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}
/* A page cannot set env(safe-area-inset-*), so this overrides the padding of the element that reads it. */
.has-system-bars > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 2px 32px auto 40px;
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--inset-top);
  color: #fff;
  font: 15px NotoSans-SemiBold;
}
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}
.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.cover-image {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.date-time-picker {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 48px;
  margin-top: 8px;
  padding: 0 14px;
  border: 1px solid light-dark(#dfe4df, #2c312d);
  border-radius: 14px;
  background: light-dark(#fff, #222623);
  font: 15px NotoSans-Regular;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: var(--inset-top, 8px) 8px auto;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: #2c312d;
  box-shadow: 0 8px 24px #0005;
  color: #fff;
  font:
    14px/20px NotoSans-Regular,
    NotoSansBengali-Regular;
  text-align: start;
  cursor: pointer;
}
.notification img {
  width: 38px;
}
.notification strong {
  display: block;
  font:
    14px/20px NotoSans-SemiBold,
    NotoSansBengali-SemiBold;
}
