/* The shade pushes the app down, so it never hides a control. */
body:has(> .shade:not(:empty)) {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}

.shade,
.phone-settings {
  font:
    14px/1.4 Roboto,
    sans-serif;

  button {
    min-width: 44px;
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
}

.shade {
  max-height: 30vh;
  overflow-y: auto;
  background: #1f2326;
  color: #f1f3f4;

  article {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: start;
    margin: 6px;
    border-radius: 16px;
    background: #33393d;
  }

  .text {
    display: grid;
    padding-block: 10px;
    text-align: start;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }

  .away {
    font-size: 20px;
  }

  div {
    color: #9ad9a7;
    font-weight: 500;
  }
}

.phone-settings {
  border: 0;
  border-radius: 16px;

  label {
    display: flex;
    gap: 12px;
    align-items: center;
    min-height: 44px;
  }

  form {
    text-align: end;
    font-weight: 500;
  }
}
