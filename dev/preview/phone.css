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

/* A page cannot set env(safe-area-inset-*), so the frame overrides the padding of the element that reads it. */
.framed > [style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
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
  inset: 8px 8px auto;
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
.framed .notification {
  top: 52px;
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
