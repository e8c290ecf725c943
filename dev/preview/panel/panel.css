body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100vh;
  margin: 0;
  background: #8fa1ad;
  color: #0a1f2b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 32px;
  background: #f1f5f7;
  box-shadow: 0 12px 40px rgb(6 18 26 / 30%);
}
#panel {
  width: 340px;
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: white;
}
h2,
label,
details,
p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 15px;
}
button,
select {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #e4ecf0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
pre {
  margin: 4px 0;
  font-size: 12px;
  white-space: pre-wrap;
}

@media (width < 800px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
