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
  padding: 16px;
}
iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 8px solid #111;
  border-radius: 36px;
  background: #111;
}
.panel {
  flex: 0 1 620px;
  min-width: 280px;
  overflow-y: auto;
}
.panel-sections {
  columns: 280px;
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
}
select,
input[type='number'] {
  box-sizing: border-box;
  width: 136px;
}
button {
  padding: 6px 12px;
  border: 1px solid #0060af;
  border-radius: 18px;
  color: #0060af;
  background: #fff;
  cursor: pointer;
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
