:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  padding: 20px;
  font:
    14px/1.4 system-ui,
    Roboto,
    sans-serif;
  background: light-dark(#dcd8cf, #05090f);
  color: light-dark(#141a26, #f3f1ea);
}
main {
  display: grid;
  gap: 12px;
  max-width: 560px;
  margin: 0 auto;
}
h1 {
  margin: 0;
  font-size: 18px;
}
h2 {
  margin: 0 0 6px;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h2,
small {
  display: block;
  color: light-dark(#565e6e, #a9b4c8);
}
section {
  padding: 14px 16px;
  border-radius: 14px;
  background: light-dark(#fff, #16243f);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 5px 0;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}
form {
  margin: 0;
}
a,
button {
  color: light-dark(#143a6b, #8dbbf2);
  font: inherit;
  font-weight: 600;
}
button {
  padding: 8px 12px;
  border: 0;
  border-radius: 9px;
  background: light-dark(#e8eef7, #1d3153);
  white-space: nowrap;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: light-dark(#143a6b, #8dbbf2);
  color: light-dark(#fff, #0a1324);
}
section[aria-label='Mailbox'] {
  max-height: 230px;
  overflow-y: auto;
}
