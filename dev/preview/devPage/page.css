:root {
  --surface: light-dark(#fff, #182033);
  --border: light-dark(#d3d9e0, #334058);
  color-scheme: light dark;
  background: light-dark(#eef1f4, #0b101c);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: grid;
  grid-template: 'header header' auto 'device notifications' auto 'device servers' 1fr / auto minmax(
      340px,
      1fr
    );
  gap: 16px;
  padding: 8px;
}

header {
  grid-area: header;
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2 {
  margin-right: 12px;
  font-size: 17px;
}

small,
code,
table {
  color: light-dark(#55606e, #a3aec2);
  font-size: 12px;
  font-weight: normal;
}

section {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

button,
select {
  padding: 4px 10px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  cursor: pointer;
}

[aria-pressed='true'] {
  border-color: #047857;
  background: #047857;
  color: #fff;
}

[role='alert'] {
  color: light-dark(#b91c1c, #fca5a5);
  font-weight: 600;
}

iframe {
  position: sticky;
  top: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.device {
  grid-area: device;
}

.notifications {
  grid-area: notifications;
  height: 96px;
  overflow-y: auto;
}

.servers {
  grid-area: servers;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  align-content: start;
  gap: 16px;
}
