const POLL_INTERVAL_MS = 1000;

let selectedPhone;
let renderedJson;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function renderDefinitions(id, pairs) {
  document
    .getElementById(id)
    .replaceChildren(
      ...pairs.flatMap(([term, text]) => [
        createElement('dt', {textContent: term}),
        createElement('dd', {textContent: text}),
      ]),
    );
}

async function sendCommand(name, body) {
  await fetch(`/dev/texts/${name}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  await refreshPage();
}

function renderEntry({direction, body, providerId, status}) {
  const receiptButtons = ['delivered', 'failed'].map(receiptStatus =>
    createElement('button', {
      textContent: `report ${receiptStatus}`,
      onclick: () =>
        sendCommand('receipt', {providerId, status: receiptStatus}),
    }),
  );
  return createElement('div', {className: direction}, [
    createElement('p', {textContent: body}),
    createElement(
      'small',
      {textContent: status ?? ''},
      status === 'sent' ? receiptButtons : [],
    ),
  ]);
}

function renderPage(state) {
  const {password, logins, mode, entries, mails, pushes} = state;
  const newestFirst = entries.toReversed();
  const phones = [...new Set(newestFirst.map(({phone}) => phone))];
  selectedPhone ??= phones[0];

  function selectPhone(phone) {
    selectedPhone = phone;
    renderPage(state);
  }

  document.getElementById('password').textContent = password;
  document.getElementById('mode').value = mode;
  document.getElementById('numbers').replaceChildren(
    ...phones.map(phone =>
      createElement('button', {
        textContent: phone,
        ariaCurrent: String(phone === selectedPhone),
        onclick: () => selectPhone(phone),
      }),
    ),
  );
  document
    .getElementById('conversation')
    .replaceChildren(
      ...newestFirst
        .filter(({phone}) => phone === selectedPhone)
        .map(renderEntry),
    );
  renderDefinitions(
    'logins',
    logins.map(({email, description}) => [email, description]),
  );
  renderDefinitions(
    'mails',
    mails
      .toReversed()
      .map(({to, subject, text}) => [`${to}: ${subject}`, text]),
  );
  renderDefinitions(
    'pushes',
    pushes.toReversed().map(({memberName, text}) => [memberName, text]),
  );
}

async function refreshPage() {
  const json = await (await fetch('/dev/state')).text();
  if (json !== renderedJson) {
    renderedJson = json;
    renderPage(JSON.parse(json));
  }
}

document
  .getElementById('mode')
  .addEventListener('change', ({target}) =>
    sendCommand('mode', {mode: target.value}),
  );
document.getElementById('reply').addEventListener('submit', async event => {
  event.preventDefault();
  await sendCommand('reply', {
    from: selectedPhone,
    body: event.target.elements.body.value,
  });
  event.target.reset();
});
setInterval(refreshPage, POLL_INTERVAL_MS);
refreshPage();
