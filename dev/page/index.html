<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Suiteday dev page</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Suiteday dev page</h1>
    <main>
      <section>
        <h2>Texts</h2>
        <label>
          The sender
          <select id="mode">
            <option value="sent">sends, without receipts</option>
            <option value="delivered">delivers at once</option>
            <option value="bad_number">fails: bad number</option>
            <option value="try_later">fails: try later</option>
            <option value="opted_out">fails: unsubscribed</option>
            <option value="unknown">fails: outcome unknown</option>
            <option value="stall">stalls until this is changed</option>
          </select>
        </label>
        <div class="phones">
          <nav id="numbers" aria-label="Numbers"></nav>
          <div class="phone">
            <div id="conversation"></div>
            <form id="reply">
              <input
                name="body"
                aria-label="Reply"
                placeholder="Reply, such as STOP"
                required
                autocomplete="off" />
              <button>Send</button>
            </form>
          </div>
        </div>
      </section>
      <section>
        <h2>Test logins</h2>
        <p>Password: <code id="password"></code></p>
        <dl id="logins"></dl>
        <h2>Where to try each acceptance check</h2>
        <ol>
          <li>New facility: Create account, then New facility.</li>
          <li>Template editing: as the new surgeon, Templates.</li>
          <li>
            Step media: as the surgeon, Total knee. “Position and prep” has 5
            photos.
          </li>
          <li>
            Double booking: as the admin, schedule Mei Sato during her case in
            OR 1.
          </li>
          <li>
            Check-in order: as the admin, Check-in, tomorrow. Rosa Castillo’s
            target is 08:30.
          </li>
          <li>
            Set-up: as the nurse, today’s Knee arthroscopy has 4 required items.
          </li>
          <li>
            Live sync: that case as the nurse, and as the scrub in a private
            window.
          </li>
          <li>
            Consented text: mark that case In room. Grace Wu has agreed to
            texts.
          </li>
          <li>No consent: Kevin Wu, on the same case, has not.</li>
          <li>
            Offline sync: its Set-up, with the browser’s network switched off.
          </li>
          <li>
            Benchmark threshold: as the surgeon, Benchmarks. Knee arthroscopy
            has 3 peers.
          </li>
          <li>
            Bottleneck: Analytics. “Trial components” expects 10 min and takes
            14.
          </li>
        </ol>
      </section>
      <section>
        <h2>E-mails</h2>
        <dl id="mails"></dl>
      </section>
      <section>
        <h2>Pushes</h2>
        <dl id="pushes"></dl>
      </section>
    </main>
  </body>
</html>
