.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: #f6f6f8;
  color: #17171c;
  font:
    13px/1.5 Montserrat-Regular,
    Alexandria-Regular,
    sans-serif;
}
.preview main {
  flex: none;
  width: 390px;
  height: 100%;
  max-height: 844px;
  overflow: hidden;
  border-radius: 28px;
  background: white;
  box-shadow: 0 0 0 6px #17171c;
}
.preview iframe {
  width: 100%;
  height: 100%;
}
.preview aside {
  width: 440px;
  height: 100%;
  max-height: 844px;
  overflow-y: auto;
}
.preview :is(h1, h2, strong) {
  font-family: Montserrat-SemiBold, Alexandria-SemiBold, sans-serif;
  font-weight: normal;
}
.preview h1 {
  font-size: 22px;
}
.preview h2 {
  font-size: 15px;
}
.preview :is(p, small) {
  color: #63636f;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.preview p:empty {
  display: none;
}
.preview small {
  font-size: 12px;
}
.preview section {
  display: grid;
  gap: 8px;
  margin-top: 12px;
  padding: 16px;
  border: 1px solid #e6e6ea;
  border-radius: 16px;
  background: white;
}
.preview fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.preview button {
  padding: 8px 12px;
  border: 1px solid #cfcfd6;
  border-radius: 10px;
  text-align: start;
}
.preview button:hover {
  border-color: #c8102e;
  background: #fdecee;
}
.preview button:disabled {
  opacity: 0.5;
}
.preview summary {
  cursor: pointer;
}
.preview-logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.preview-logins small {
  display: block;
}
@media (max-width: 760px) {
  .preview aside {
    display: none;
  }
}
