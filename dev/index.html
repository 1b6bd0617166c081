<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Setmark</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="app"></main>
    <aside aria-label="Preview tools">
      <p>Browser preview of the phone app. Its library is saved in this browser.</p>
      <button id="load-demo" type="button">Load demo library</button>
      <button id="erase" type="button">Erase</button>
    </aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
