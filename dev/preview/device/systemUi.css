.system-dialog,
#toasts button {
  box-sizing: border-box;
  border: 0;
  border-radius: 18px;
  background: #2c2c30;
  box-shadow: 0 8px 32px #0006;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog {
  width: 270px;
  padding: 0;
  text-align: center;

  &::backdrop {
    background: #0007;
  }

  h2 {
    margin: 20px 16px 4px;
    font-size: 17px;
  }

  p {
    margin: 0 16px 20px;
  }

  button {
    display: block;
    width: 100%;
    height: 44px;
    border: 0;
    border-top: 1px solid #fff2;
    outline-offset: -4px;
    background: none;
    color: #7db8ff;
    font: inherit;
    font-size: 17px;
    cursor: pointer;
  }
}

#toasts {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  max-width: 400px;
  margin: auto;

  button {
    display: grid;
    gap: 2px;
    padding: 12px 16px;
    text-align: start;
    cursor: pointer;
  }

  small {
    color: #c4c4cc;
  }
}

.time-picker {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: #7676802e;
  color: FieldText;
  font:
    calc(15px * var(--font-scale)) Poppins-Medium,
    sans-serif;
}
