<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#14181f" />
    <meta name="description" content="Ask for help, offer it and see where it is needed." />
    <title>Relief Map</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* The browser's own ring is black or white, and is lost on a button of the same colour. */
      :where(:focus-visible) {
        outline: 2px solid #1a5fd0;
        outline-offset: 2px;
      }
      @media (prefers-color-scheme: dark) {
        :where(:focus-visible) {
          outline-color: #8ab6ff;
        }
      }
      #loading {
        margin: auto;
        max-width: 24rem;
        padding: 1.5rem;
        line-height: 1.5;
      }
      #loading a {
        display: block;
        padding: 0.75rem 1rem;
        border: 2px solid;
        border-radius: 0.75rem;
        color: inherit;
        font-weight: 700;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="loading">
        <h1>Relief Map</h1>
        <p>Not monitored by emergency services; call your local emergency number.</p>
        <p>The map is loading. On a slow connection, the text-only version opens at once.</p>
        <a href="/lite">Open the text-only version</a>
      </main>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
