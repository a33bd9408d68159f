.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin-bottom: 0;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: #f4f4f7;
  color: #17171c;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 55%);
}
.system-sheet h2,
.system-sheet p {
  margin: 4px 0 12px;
  color: #55555f;
  font-size: 14px;
}
.system-sheet strong {
  font-size: 19px;
}
.system-sheet button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0a56c2;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.system-sheet button:first-of-type {
  background: #0a56c2;
  color: #fff;
}
.system-sheet button:active {
  opacity: 0.7;
}
