<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plekje dev</title>
    <link rel="icon" href="assets/icon.png" />
    <link rel="stylesheet" href="page/styles/base.css" />
    <link rel="stylesheet" href="page/styles/controls.css" />
    <link rel="stylesheet" href="page/styles/phone.css" />
    <link rel="stylesheet" href="page/styles/panel.css" />
    <link rel="stylesheet" href="page/styles/narrow.css" media="(max-width: 799px)" />
    <script type="module" src="page/palette.js" blocking="render"></script>
    <script type="module" src="page/main.js"></script>
  </head>
  <body>
    <header class="bar">
      <span class="muted">Plekje dev</span>
      <button id="fold" class="quiet" aria-expanded="false" aria-controls="panel">
        Dev panel <span class="count"></span>
      </button>
    </header>

    <main class="phone" aria-label="Phone">
      <div class="status-bar" aria-hidden="true">
        <span id="clock"></span>
        <span id="signal"></span>
      </div>
      <div id="screen" class="screen">
        <div class="home">
          <button id="launch" class="app-icon" aria-label="Open Plekje">
            <img src="assets/icon.png" alt="" />Plekje
          </button>
          <p>The server keeps watching while the app is away. Publish a slot to see.</p>
          <ul id="home-alerts" class="alerts"></ul>
        </div>
      </div>
      <div class="home-bar" aria-hidden="true"></div>
    </main>

    <aside id="panel" class="panel" aria-label="Dev panel">
      <header class="intro">
        <img src="assets/icon.png" alt="" />
        <div>
          <h1>Plekje dev</h1>
          <p class="muted">
            The real app and server, with stand-ins for the booking sites, push and the store.
            <a href="/">Open the app alone</a>
          </p>
        </div>
      </header>

      <div class="columns">
        <div class="stack">
          <section class="card" aria-labelledby="try-title">
            <h2 id="try-title">Try an alert</h2>
            <ol class="steps">
              <li id="step-monitor">Create a monitor in the app.</li>
              <li>Publish a slot, as if someone just cancelled.</li>
              <li>Tap the alert and open the booking site.</li>
            </ol>
            <label id="monitor-field" hidden
              >For monitor
              <select id="monitor"></select
            ></label>
            <div class="buttons">
              <button id="publish-matching" class="filled">Publish a matching slot</button>
              <button id="check-now">Check now</button>
            </div>
          </section>

          <section class="card" aria-labelledby="tray-title">
            <div class="heading">
              <h2 id="tray-title">Notification tray</h2>
              <span class="count"></span>
              <button id="clear-tray" class="quiet">Clear</button>
            </div>
            <ul id="tray" class="alerts" aria-live="polite"></ul>
            <p id="tray-hint" class="empty"></p>
          </section>

          <section class="card" aria-labelledby="slots-title">
            <h2 id="slots-title">Slots</h2>
            <form id="slot-form" class="fields">
              <label class="whole"
                >Service
                <select name="serviceId"></select
              ></label>
              <label class="whole"
                >Place
                <select name="locationId"></select
              ></label>
              <label>Day <input name="day" type="date" required /></label>
              <label>Dutch time <input name="time" type="time" value="09:30" required /></label>
              <label
                >Party size
                <select name="persons"></select
              ></label>
              <button>Publish this slot</button>
            </form>
            <h3 id="slot-count"></h3>
            <ul id="slots" class="slots"></ul>
          </section>
        </div>

        <div class="stack">
          <form id="phone-form" class="card" aria-labelledby="phone-title" autocomplete="off">
            <h2 id="phone-title">This phone</h2>
            <fieldset>
              <legend>App</legend>
              <label><input type="radio" name="app" value="open" />Open</label>
              <label><input type="radio" name="app" value="background" />Background</label>
              <label><input type="radio" name="app" value="closed" />Closed</label>
            </fieldset>
            <div class="fields">
              <fieldset>
                <legend>Connection</legend>
                <label><input type="radio" name="connection" value="online" />Online</label>
                <label><input type="radio" name="connection" value="offline" />Offline</label>
              </fieldset>
              <fieldset>
                <legend>Notifications</legend>
                <label><input type="radio" name="permission" value="allowed" />Allowed</label>
                <label><input type="radio" name="permission" value="denied" />Denied</label>
              </fieldset>
            </div>
            <fieldset>
              <legend>Next purchase</legend>
              <label><input type="radio" name="purchase" value="succeeds" />Succeeds</label>
              <label><input type="radio" name="purchase" value="fails" />Fails</label>
              <label><input type="radio" name="purchase" value="cancelled" />Is cancelled</label>
            </fieldset>
            <div class="row">
              <p id="subscription" class="muted"></p>
              <button id="buy-elsewhere" type="button">Buy on another phone</button>
              <button id="end-pro" type="button">End Pro</button>
            </div>
            <button id="reset" class="danger" type="button">Reset to a fresh install</button>
          </form>

          <section class="card" aria-labelledby="sites-title">
            <h2 id="sites-title">Booking sites</h2>
            <p class="muted">Break a site to see what its monitors say.</p>
            <ul id="sites" class="sites"></ul>
          </section>
        </div>
      </div>

      <p id="outcome" class="outcome" role="status"></p>
    </aside>

    <template id="app-template"><iframe title="Plekje" src="/"></iframe></template>

    <template id="question-template">
      <div class="scrim">
        <div class="card question" role="alertdialog" aria-labelledby="question-title">
          <h2 id="question-title" data-part="title"></h2>
          <p class="muted" data-part="message"></p>
          <div class="buttons">
            <button data-part="no"></button>
            <button class="filled" data-part="yes"></button>
          </div>
        </div>
      </div>
    </template>

    <template id="browser-template">
      <div class="browser" role="dialog" aria-label="In-app browser">
        <div class="row">
          <p><strong data-part="host"></strong> <span class="muted">stand-in</span></p>
          <button class="quiet" data-part="done">Done</button>
        </div>
        <iframe title="Booking site" data-part="site"></iframe>
      </div>
    </template>

    <template id="alert-template">
      <li>
        <button class="alert" data-part="open">
          <img src="assets/icon.png" alt="" />
          <strong data-part="title"></strong>
          <span class="muted" data-part="time"></span>
          <span data-part="body"></span>
        </button>
      </li>
    </template>

    <template id="slot-template">
      <li class="row">
        <p data-part="when"></p>
        <button class="quiet" data-part="withdraw">Take away</button>
      </li>
    </template>

    <template id="site-template">
      <li class="row">
        <a target="_blank" data-part="name"></a>
        <select data-part="fault">
          <option value="">Works</option>
        </select>
      </li>
    </template>
  </body>
</html>
