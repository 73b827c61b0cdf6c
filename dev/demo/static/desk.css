body {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  margin: 0;
  padding: 24px;
  background: #f3f6f3;
  color: #1a1a1a;
  font:
    16px/1.4 Roboto,
    system-ui,
    sans-serif;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #1a1a1a;
  border-radius: 36px;
  background: #fff;
}
@media (width > 820px) {
  .phone {
    position: sticky;
    top: 24px;
  }
}
main {
  flex: 1 1 320px;
}
a {
  color: #2b7a3d;
}
section {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
  gap: 16px;
  margin-top: 16px;
}
article {
  padding: 16px;
  border: 1px solid #e0e0e0;
  border-radius: 12px;
  background: #fff;
}
article h3,
article p {
  margin: 0 0 8px;
  font-size: 14px;
}
article div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button {
  display: grid;
  flex: auto;
  justify-items: center;
  padding: 4px;
  border: 2px solid #e0e0e0;
  border-radius: 8px;
  background: #fff;
  cursor: pointer;
}
button[aria-pressed='true'] {
  border-color: #2b7a3d;
}
img {
  height: 56px;
}
form {
  margin-bottom: 8px;
}
