<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Glitch Camera</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <script defer src="/canvaskit.js"></script>
    <script
      defer
      id="bundle"
      src="/dev/index.bundle?platform=web"
      onerror="
        document.querySelector('.waiting').textContent =
          'The app does not build. The terminal says why.'
      "
    ></script>
  </head>
  <body>
    <aside id="panel" aria-label="Pretend phone"></aside>
    <div id="phone">
      <p class="waiting">
        Building Glitch Camera. The first time is the slowest.
      </p>
    </div>
  </body>
</html>
