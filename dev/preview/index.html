<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Brimful</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
    <link rel="stylesheet" href="./controls.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="controls"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
