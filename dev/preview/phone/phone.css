body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  flex: 1;
  min-height: 0;
}
#system {
  position: relative;
  z-index: 10000;
  font: 13px Poppins-Regular;
}
.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  height: 28px;
  padding: 0 20px;
  color: #fff;
  background: #212121;
  white-space: nowrap;
}
#system button {
  padding: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.banners {
  position: absolute;
  top: 32px;
  right: 8px;
  left: 8px;
  display: grid;
  gap: 6px;
  max-height: 80vh;
  overflow-y: auto;
}
.banner {
  padding: 12px 16px;
  border: 1px solid #c9ced6;
  border-radius: 18px;
  color: #212121;
  background: #fff;
  font-size: 14px;
}
.banner strong {
  display: block;
  font: 15px Poppins-SemiBold;
}
.banner[data-sound='alarm'] strong {
  color: #b4030c;
}
#system .banner-content {
  display: block;
  width: 100%;
}
#system .banner-action {
  margin: 8px 24px 0 0;
  color: #0060af;
  font-family: Poppins-SemiBold;
}
