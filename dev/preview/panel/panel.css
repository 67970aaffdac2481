body {
  margin: 0;
  color: #212121;
  background: #e3e7ec;
  font: 13px Poppins-Regular;
}
#preview {
  display: flex;
  justify-content: safe center;
  gap: 20px;
  box-sizing: border-box;
  height: 100vh;
  min-height: 640px;
  padding: 8px 16px;
}
figure {
  display: flex;
  flex-direction: column;
  margin: 0;
}
figcaption {
  font: 15px/24px Poppins-SemiBold;
  text-align: center;
}
iframe {
  flex: 1;
  width: 390px;
  max-height: 844px;
  border: 8px solid #111;
  border-radius: 36px;
  background: #111;
}
/* A short window shows each phone at 80%, so that its screen stays whole. */
@media (max-height: 800px) {
  figure {
    height: 125%;
    margin-right: calc(406px * -0.2);
    transform: scale(0.8);
    transform-origin: top left;
  }
}
.panel {
  flex: 0 1 620px;
  min-width: 280px;
  overflow-y: auto;
}
.panel-sections {
  columns: 265px;
  column-gap: 10px;
}
h1 {
  margin: 0 0 10px;
  font: 20px Poppins-SemiBold;
}
h2 {
  margin: 0;
  color: #0060af;
  font: 15px Poppins-SemiBold;
}
section {
  display: grid;
  gap: 6px;
  margin-bottom: 10px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
button,
select,
input {
  font: inherit;
  accent-color: #0060af;
}
select,
input[type='range'] {
  box-sizing: border-box;
  width: 124px;
  min-width: 0;
}
button {
  padding: 6px 12px;
  border: 1px solid #0060af;
  border-radius: 18px;
  color: #0060af;
  background: #fff;
  cursor: pointer;
}
details label {
  margin-top: 6px;
}
button.danger {
  padding: 10px;
  border-color: #b4030c;
  color: #fff;
  background: #b4030c;
  font: 15px Poppins-SemiBold;
}
p,
details {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.log {
  display: grid;
  gap: 4px;
  color: #55595e;
  font-size: 12px;
}
