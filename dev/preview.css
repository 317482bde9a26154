@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
}
html,
body {
  height: 100%;
  margin: 0;
}
body {
  display: flex;
  font: 14px/20px -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
}
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
#panel {
  display: none;
}

@media (min-width: 800px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
    color: light-dark(#1e293b, #f8fafc);
    background: light-dark(#e2e8f0, #020617);
  }
  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 10px solid light-dark(#0f172a, #334155);
    border-radius: 32px;
  }
  #panel {
    display: flex;
    flex-direction: column;
    gap: 12px;
    width: 340px;
    max-height: min(864px, 100vh - 20px);
    overflow-y: auto;
  }
}

#panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1e293b);
}
#panel :is(h2, h3) {
  margin: 0;
  font-size: 14px;
}
#panel :is(p, ul, pre) {
  margin: 0;
  padding: 0;
  list-style: none;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  font: inherit;
}
#panel :is(button, select, input[type='datetime-local']) {
  padding: 5px 10px;
  border: 1px solid light-dark(#cbd5e1, #475569);
  border-radius: 8px;
  color: inherit;
  background: light-dark(#f8fafc, #0f172a);
  font: inherit;
  cursor: pointer;
}
#panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
#panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
#panel .muted {
  color: light-dark(#5b6b82, #a3b1c6);
}
.picker {
  align-self: stretch;
  margin: 8px 16px;
  padding: 12px;
  border: 1px solid #8494ab;
  border-radius: 12px;
  background: none;
  font: inherit;
  font-size: 18px;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
#phone div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Yoga lets text shrink below its longest word; CSS flexbox does not. */
#phone [dir] {
  min-width: 0;
}

/* Text fields draw their own focus ring. */
#phone :is(input[dir], textarea) {
  outline: none;
}
