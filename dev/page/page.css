body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 16px;
  background: #f1f4f3;
  color: #161d1c;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 480px), 1fr));
  gap: 16px;
}
section {
  padding: 4px 16px 16px;
  border-radius: 16px;
  background: white;
}
h2 {
  font-size: 16px;
}
dt {
  font-weight: 600;
}
dd {
  margin: 0 0 8px;
  color: #52605e;
  white-space: pre-wrap;
}
dl:empty::before,
nav:empty::before {
  content: 'Nothing yet';
  color: #52605e;
}
button,
input,
select {
  padding: 6px 10px;
  border: 1px solid #7c8987;
  border-radius: 16px;
  background: white;
  font: inherit;
}
button[aria-current='true'] {
  background: #d2efeb;
}
nav {
  display: grid;
  align-content: start;
  gap: 4px;
  max-height: 520px;
  overflow-y: auto;
}
.phones {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  margin-top: 16px;
}
.phone {
  display: flex;
  flex: 1 1 260px;
  flex-direction: column;
  height: 496px;
  padding: 8px;
  border: 4px solid #2b3231;
  border-radius: 28px;
}
#conversation {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 8px;
  padding: 4px;
  overflow-y: auto;
}
#conversation p {
  margin: 0;
  padding: 8px 12px;
  border-radius: 16px;
  background: #e8eceb;
  overflow-wrap: anywhere;
}
#conversation button {
  padding: 0 6px;
  border: 0;
  color: #006a67;
}
.outbound {
  margin-right: 32px;
}
.inbound {
  align-self: flex-end;
}
#conversation .inbound p {
  background: #006a67;
  color: white;
}
#reply {
  display: flex;
  gap: 4px;
}
#reply input {
  flex: 1;
  min-width: 0;
}
